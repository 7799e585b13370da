import { composeAsync, isAvailableAsync } from "expo-mail-composer";

/**
 * Opens the mail composer, and resolves to "handedToMail", "cancelled" or, when it would not open, "noAccount".
 * Android cannot tell what the user did there, so it never answers "cancelled".
 */
export async function composeMail(address, { subject, body }) {
  try {
    if (!(await isAvailableAsync())) return "noAccount";
    const { status } = await composeAsync({ recipients: [address], subject, body });
    return status === "cancelled" ? "cancelled" : "handedToMail";
  } catch {
    return "noAccount";
  }
}
