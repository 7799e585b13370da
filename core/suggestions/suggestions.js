import { isEmail } from "../content/links.js";

export const STATUS_LABELS = { draft: "Draft", handedToMail: "Handed to your mail app", cancelled: "Cancelled" };

/**
 * An empty suggestion: a change to `place` or, with no place, a new one.
 *
 * @example blankSuggestion({ id, place: eyeClinic, at: now }).type // "change"
 */
export const blankSuggestion = ({ id, place, proposedName = "", at }) => ({
  id,
  type: place ? "change" : "new",
  placeId: place?.id ?? null,
  placeName: place?.name ?? "",
  proposedName,
  category: "",
  building: "",
  floor: "",
  details: "",
  replyEmail: null,
  createdAt: new Date(at).toISOString(),
  status: "draft",
});

/** Counts characters as people do, so that an emoji is one. */
const lengthOf = text => [...text.trim()].length;

/**
 * What stops a suggestion from being sent, by field. An empty object means that nothing does.
 *
 * @example problemsOf({ ...suggestion, details: "Wrong" }) // { details: "Details must be 10 to 1,000 characters. …" }
 */
export function problemsOf({ type, proposedName, details, replyEmail }) {
  const problems = {};
  const [nameLength, detailsLength] = [proposedName, details].map(lengthOf);
  if (nameLength > 80 || (type === "new" && nameLength < 2)) {
    problems.proposedName = "The name must be 2 to 80 characters.";
  }
  if (detailsLength < 10 || detailsLength > 1000) {
    problems.details = `Details must be 10 to 1,000 characters. You have written ${detailsLength}.`;
  }
  if (replyEmail && !isEmail(replyEmail)) {
    problems.replyEmail = "Give a valid email address, like name@example.org, or leave this empty.";
  }
  return problems;
}

/**
 * The list with a suggestion replaced or, if it is new, put first.
 *
 * @example withSuggestion([], suggestion) // [suggestion]
 */
export const withSuggestion = (suggestions, suggestion) =>
  suggestions.some(({ id }) => id === suggestion.id)
    ? suggestions.map(each => (each.id === suggestion.id ? suggestion : each))
    : [suggestion, ...suggestions];

/**
 * The unsent draft that a form should take up again: the latest about the same place, or of the same new name.
 *
 * @example draftToResume(suggestions, { placeId: "eye" })
 */
export const draftToResume = (suggestions, { placeId = null, proposedName }) =>
  suggestions.find(
    each =>
      each.status !== "handedToMail" &&
      each.placeId === placeId &&
      (!proposedName || each.proposedName === proposedName)
  );
