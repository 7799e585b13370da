import { suggestionEmail } from "../../../core/suggestions/email.js";
import { blankSuggestion, problemsOf } from "../../../core/suggestions/suggestions.js";
import { riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";

const valid = {
  ...blankSuggestion({ id: "s1", proposedName: "Chapel", at: WEDNESDAY_MORNING }),
  details: "Beside the café.",
};

test.each([
  [{}, []],
  [{ details: "x".repeat(9) }, ["details"]],
  [{ details: "x".repeat(10) }, []],
  [{ details: "🙂".repeat(1000) }, []],
  [{ details: "x".repeat(1001) }, ["details"]],
  [{ details: " ".repeat(12) }, ["details"]],
  [{ proposedName: "C" }, ["proposedName"]],
  [{ proposedName: "CT" }, []],
  [{ proposedName: "x".repeat(80) }, []],
  [{ proposedName: "x".repeat(81) }, ["proposedName"]],
  [{ type: "change", proposedName: "" }, []],
  [{ replyEmail: "pat@example" }, ["replyEmail"]],
  [{ replyEmail: "pat@example.org" }, []],
])("case %# of the form's limits", (changes, wrongFields) => {
  expect(Object.keys(problemsOf({ ...valid, ...changes }))).toEqual(wrongFields);
});

test("a name cannot add a line to the email's headers", () => {
  const { subject } = suggestionEmail(riverside(), { ...valid, proposedName: "Chapel\r\nBcc: a@example.org" });
  expect(subject).toBe("[New place] Chapel Bcc: a@example.org");
});
