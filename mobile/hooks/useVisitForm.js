import { useState } from "react";
import uuid from "react-native-uuid";
import { rememberPlace } from "../../core/content/remembered.js";
import { arrivalsOf } from "../../core/places/arrivals.js";
import { pastTimeCaution, readTypedTime, typedTimeOf, visitErrors } from "../../core/visits/visitForm.js";
import { useContent } from "./useContent.js";
import { useNow } from "./useNow.js";
import { useVisits } from "./useVisits.js";

/** The answers for a new visit to a place, or for the visit with that `id`. Errors show once saving has been tried. */
export function useVisitForm(place, id) {
  const content = useContent();
  const now = useNow();
  const { visits, save } = useVisits();
  const arrivals = arrivalsOf(content);

  const [tried, setTried] = useState(false);
  const [answers, setAnswers] = useState(() => {
    const kept = visits.find(visit => visit.id === id);
    if (kept) return { ...kept, ...typedTimeOf(kept.minutes) };
    return { id: uuid.v4(), day: null, typed: "", half: null, arrival: visits.at(-1)?.arrival };
  });

  const { typed, half, ...chosen } = answers;
  const { meanings, minutes } = readTypedTime(typed, half);
  const arrival = arrivals.includes(chosen.arrival) ? chosen.arrival : arrivals[0];
  const visit = { ...chosen, ...rememberPlace(content, place), minutes, arrival };
  const errors = visitErrors(content, { ...visit, meanings }, now);

  /** Resolves to whether the visit was kept. */
  async function submit() {
    setTried(true);
    if (errors.day || errors.time) return false;
    await save(visit);
    return true;
  }

  const answer = changes => setAnswers(before => ({ ...before, ...changes }));
  const caution = pastTimeCaution(content, visit, now);
  return { visit, typed, meanings, arrivals, caution, errors: tried ? errors : {}, answer, submit };
}
