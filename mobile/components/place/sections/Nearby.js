import { buildingLabel } from "../../../../core/content/whereabouts.js";
import { sharedBuildingOf } from "../../../../core/places/linked.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { Findings } from "../../common/Findings.js";
import { Row } from "../../common/Row.js";

/** The nearest toilets, food and pharmacy, and the rest of the place's building. */
export function Nearby({ place, amenities = [] }) {
  const building = sharedBuildingOf(useContent(), place);
  const open = useOpen();
  if (!building && amenities.length === 0) return null;

  return (
    <Findings
      title="Nearby"
      findings={amenities}
      onChoose={({ ref }) => open("Directions", { from: place.id, to: ref })}
    >
      {building && (
        <Row
          category="building"
          title="Also in this building"
          lines={[buildingLabel(building)]}
          mark="chevron-right"
          onPress={() => open("Building", { id: building.id })}
        />
      )}
    </Findings>
  );
}
