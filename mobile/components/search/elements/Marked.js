import { markedParts } from "../../../../core/search/explain.js";
import { Strong } from "../../common/Words.js";

/** A text with the letters that a search matched in bold. With no `results` it is plain. */
export function Marked({ results, text }) {
  if (!results) return text;
  return markedParts(results, text).map((part, position) =>
    part.marked ? <Strong key={position}>{part.text}</Strong> : part.text
  );
}
