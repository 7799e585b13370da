import { holidayCastsDoubt, openWords } from "../../../core/hours/openWords.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { Strong, Words } from "./Words.js";

/** Whether a place is open, keeping up with the clock. */
export function OpenNow({ place }) {
  const content = useContent();
  const now = useNow();
  const words = openWords(content, place, now, useLocale());

  if (words) return <State tone={words.open ? "good" : "error"} word={words.word} detail={words.detail} />;
  return (
    holidayCastsDoubt(content, place, now) && (
      <State tone="alert" word="Holiday today" detail="usual hours may not apply" />
    )
  );
}

function State({ tone, word, detail }) {
  return (
    <Words>
      <Strong tone={tone}>{word}</Strong>
      {detail ? ` · ${detail}` : null}
    </Words>
  );
}
