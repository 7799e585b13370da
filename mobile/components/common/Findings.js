import { stopServices } from "../../../core/content/categories.js";
import { findingText, findingWarning, lackingText } from "../../../core/places/surroundings.js";
import { withCommas } from "../../../core/words/phrases.js";
import { RowCard, Section } from "./Card.js";
import { Row } from "./Row.js";
import { Strong, Words } from "./Words.js";

/** The nearest of some kind, with a warning when it is shut or cut off. */
function FindingRow({ finding, onPress }) {
  const { name, category, item } = finding.nearest.spot;
  const lines = [findingText(finding), item.routes?.length > 0 && stopServices(item)];
  const warning = findingWarning(finding);
  return (
    <Row
      category={category}
      title={name}
      lines={[...lines, warning && <Strong tone="alert">{warning}</Strong>]}
      label={withCommas(name, ...lines, warning)}
      mark="chevron-right"
      onPress={onPress}
    />
  );
}

/** The nearest of several kinds, then any rows given as children, then the kinds of which there is none. */
export function Findings({ title, findings, onChoose, children }) {
  const lacking = lackingText(findings);
  return (
    <Section title={title}>
      <RowCard>
        {findings
          .filter(finding => finding.nearest)
          .map(finding => (
            <FindingRow key={finding.what} finding={finding} onPress={() => onChoose(finding.nearest.spot)} />
          ))}
        {children}
      </RowCard>
      {lacking !== "" && <Words tone="muted">{lacking}</Words>}
    </Section>
  );
}
