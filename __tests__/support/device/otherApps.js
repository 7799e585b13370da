/** The links handed to other apps, and the clipboard. Set `refuses` for a device that cannot open them. */
export const otherApps = {
  reset: () => Object.assign(otherApps, { opened: [], clipboard: null, refuses: false }),
};

export const createURL = path => `campusguide://${path}`;

export async function openURL(url) {
  if (otherApps.refuses) throw new Error(`Unable to open URL: ${url}`);
  otherApps.opened.push(url);
}

export async function setStringAsync(text) {
  otherApps.clipboard = text;
  return true;
}
