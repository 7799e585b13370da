import { modeLabel } from "../../../core/content/categories.js";
import { findingText, findingWarning } from "../../../core/places/surroundings.js";
import { dotted } from "../../../core/words/phrases.js";
import { Row } from "./Row.js";
import { Strong } from "./Words.js";

/** The nearest of some kind, with a warning when it is shut or cut off. */
export function FindingRow({ finding, onPress }) {
  const { name, category, item } = finding.nearest.spot;
  const lines = [findingText(finding), item.routes?.length > 0 && dotted(modeLabel(category), item.routes.join(", "))];
  const warning = findingWarning(finding);
  return (
    <Row
      category={category}
      title={name}
      lines={[...lines, warning && <Strong tone="alert">{warning}</Strong>]}
      label={[name, ...lines, warning].filter(Boolean).join(", ")}
      mark="chevron-right"
      onPress={onPress}
    />
  );
}
