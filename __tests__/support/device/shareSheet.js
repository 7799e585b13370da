import { Share } from "react-native";

/** The messages put on the share sheet. Set `refuses` for a device that has none. */
export const shareSheet = {
  reset: () => Object.assign(shareSheet, { messages: [], refuses: false }),
};

Share.share = async ({ message }) => {
  if (shareSheet.refuses) throw new Error("Share is not supported");
  shareSheet.messages.push(message);
  return { action: "sharedAction" };
};
