import { hostingPage } from "../services/hostingPage";

/** The address of a file on the content host, or null when the app was built without one. It cannot name another host. */
export function hostAddress(path) {
  const folder = hostingPage.contentUrl ?? process.env.EXPO_PUBLIC_CONTENT_URL;
  if (!folder) return null;
  const names = path.split("/").filter(name => !/^\.*$/.test(name));
  return [folder.replace(/\/$/, ""), ...names.map(encodeURIComponent)].join("/");
}
