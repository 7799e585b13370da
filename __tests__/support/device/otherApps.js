/** The links handed to other apps, and the clipboard. Set `refuses` for a device that cannot open them. */
export const otherApps = {
  reset: () => Object.assign(otherApps, { opened: [], clipboard: null, refuses: false }),
};

/** Links as Expo Go writes them, which is the harder form to read: only one with a path has the "/--/". */
export const createURL = path => `exp://localhost:8081${path && `/--/${path.replace(/^\//, "")}`}`;

export async function openURL(url) {
  if (otherApps.refuses) throw new Error(`Unable to open URL: ${url}`);
  otherApps.opened.push(url);
}

export async function setStringAsync(text) {
  otherApps.clipboard = text;
  return true;
}
