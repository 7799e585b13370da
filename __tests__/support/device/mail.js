import { Platform } from "react-native";

/** The mail composer. `answer` is what the user does in it: "sent", "saved" or "cancelled". */
export const mail = {
  reset: () => Object.assign(mail, { hasAccount: true, answer: "sent", composed: [] }),
};

export const isAvailableAsync = async () => mail.hasAccount;

export async function composeAsync(message) {
  if (!mail.hasAccount) throw new Error("Mail services are not available.");
  mail.composed.push(message);
  // Android cannot tell what the user did, and always says "sent".
  return { status: Platform.OS === "android" ? "sent" : mail.answer };
}
