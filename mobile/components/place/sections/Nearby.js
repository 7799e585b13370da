import { buildingLabel } from "../../../../core/content/whereabouts.js";
import { sharedBuildingOf } from "../../../../core/places/linked.js";
import { lackingText } from "../../../../core/places/surroundings.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { RowCard, Section } from "../../common/Card.js";
import { FindingRow } from "../../common/FindingRow.js";
import { Row } from "../../common/Row.js";
import { Words } from "../../common/Words.js";

/** The nearest toilets, food and pharmacy, and the rest of the place's building. */
export function Nearby({ place, amenities = [] }) {
  const building = sharedBuildingOf(useContent(), place);
  const open = useOpen();
  if (!building && amenities.length === 0) return null;

  const lacking = lackingText(amenities);
  return (
    <Section title="Nearby">
      <RowCard>
        {amenities
          .filter(finding => finding.nearest)
          .map(finding => (
            <FindingRow
              key={finding.what}
              finding={finding}
              onPress={() => open("Directions", { from: place.id, to: finding.nearest.spot.ref })}
            />
          ))}
        {building && (
          <Row
            category="building"
            title="Also in this building"
            lines={[buildingLabel(building)]}
            mark="chevron-right"
            onPress={() => open("Building", { id: building.id })}
          />
        )}
      </RowCard>
      {lacking !== "" && <Words tone="muted">{lacking}</Words>}
    </Section>
  );
}
