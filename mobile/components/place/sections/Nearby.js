import { buildingLabel } from "../../../../core/content/whereabouts.js";
import { sharedBuildingOf } from "../../../../core/places/linked.js";
import { walkText } from "../../../../core/visits/visitWords.js";
import { dotted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { RowCard, Section } from "../../common/Card.js";
import { Row } from "../../common/Row.js";
import { Words } from "../../common/Words.js";

/** The nearest toilets and food, and the rest of the place's building. */
export function Nearby({ place, amenities = [] }) {
  const building = sharedBuildingOf(useContent(), place);
  const open = useOpen();
  if (!building && amenities.length === 0) return null;

  const lacking = amenities.filter(({ nearest }) => !nearest).map(({ category }) => category);
  return (
    <Section title="Nearby">
      <RowCard>
        {amenities.map(
          ({ category, nearest }) =>
            nearest && (
              <Row
                key={category}
                category={category}
                title={nearest.spot.name}
                lines={[dotted(`Nearest ${category}`, nearest.sameFloor ? "this floor" : walkText(nearest))]}
                mark="chevron-right"
                onPress={() => open("Directions", { from: place.id, to: nearest.spot.ref })}
              />
            )
        )}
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
      {lacking.length > 0 && <Words tone="muted">This guide lists no {lacking.join(" or ")} within reach.</Words>}
    </Section>
  );
}
