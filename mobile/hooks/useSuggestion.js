import { useRef, useState } from "react";
import uuid from "react-native-uuid";
import { mailtoUrl } from "../../core/content/links.js";
import { listedPlace } from "../../core/content/lookup.js";
import { suggestionEmail } from "../../core/suggestions/email.js";
import { blankSuggestion, draftToResume, problemsOf, withSuggestion } from "../../core/suggestions/suggestions.js";
import { composeMail } from "../services/mail";
import { handOver } from "../services/otherApps.js";
import { useContent } from "./useContent.js";
import { useMessages } from "./useMessages.js";
import { useReachOut } from "./useReachOut.js";
import { useRecord } from "./useRecord.js";

const STATUS_AFTER = { handedToMail: "handedToMail", cancelled: "cancelled", noAccount: "draft", noAddress: "draft" };

function startingPoint(content, saved, { id, place: placeId, name: proposedName, afresh }) {
  const kept = id ? saved.find(each => each.id === id) : !afresh && draftToResume(saved, { placeId, proposedName });
  if (kept) return { suggestion: kept, resumed: !id };

  const place = listedPlace(content, placeId);
  if (id || (placeId && !place)) return { suggestion: null };
  return { suggestion: blankSuggestion({ id: uuid.v4(), place, proposedName, at: Date.now() }) };
}

/**
 * The suggestion that a form is writing: a kept one by `id`, a change to `place`, or a new place called `name`. Each
 * edit is saved as a draft. `suggestion` is null when what was asked for no longer exists.
 */
export function useSuggestion(asked) {
  const content = useContent();
  const [saved, change] = useRecord("suggestions");
  const { tell } = useMessages();
  const { copy } = useReachOut();

  const [start] = useState(() => startingPoint(content, saved, asked));
  const [suggestion, setSuggestion] = useState(start.suggestion);
  const [checked, setChecked] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const composing = useRef(false);

  const address = content.suggestionEmail;
  const message = () => suggestionEmail(content, suggestion);
  const keep = next => change(list => withSuggestion(list, next));

  function update(fields, newOutcome) {
    const next = { ...suggestion, ...fields };
    setSuggestion(next);
    setOutcome(newOutcome);
    return keep(next);
  }

  /** Resolves to the fields that need mending. */
  async function send() {
    setChecked(true);
    const wrong = Object.keys(problemsOf(suggestion));
    if (wrong.length > 0 || composing.current) return wrong;

    // The app may be ended while the composer covers it, so the suggestion is saved first.
    composing.current = true;
    await keep(suggestion);
    const result = mailtoUrl(address) ? await composeMail(address, message()) : "noAddress";
    composing.current = false;
    // Giving up on a second sending does not take back the first.
    update(suggestion.status === "handedToMail" ? {} : { status: STATUS_AFTER[result] }, result);
    return [];
  }

  async function sendByOtherApp() {
    if (await handOver(mailtoUrl(address, message()))) update({ status: "handedToMail" }, "handedToMail");
    else tell("No mail app opened. You can copy the suggestion instead.");
  }

  function copyAll() {
    const { subject, body } = message();
    copy([address && `To: ${address}`, `Subject: ${subject}\n`, body].filter(Boolean).join("\n"));
  }

  function remove() {
    change(list => list.filter(each => each.id !== suggestion.id));
    tell("Suggestion deleted", { label: "Undo", onPress: () => keep(suggestion) });
  }

  return {
    suggestion,
    outcome,
    resumed: start.resumed,
    isKept: saved.some(each => each.id === suggestion?.id),
    problems: checked ? problemsOf(suggestion) : {},
    edit: fields => update({ ...fields, status: "draft" }, null),
    ...{ send, sendByOtherApp, copyAll, remove },
  };
}
