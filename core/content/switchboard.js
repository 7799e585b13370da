/**
 * The switchboard's number: the setting, or else that of the contact called Switchboard. Null when there is neither.
 *
 * @example switchboardOf(content) // "01632 960000"
 */
export const switchboardOf = content =>
  content.switchboard ??
  content.contacts.find(({ name }) => /^((main|hospital) )?switchboard$/i.test(name))?.phone ??
  null;
