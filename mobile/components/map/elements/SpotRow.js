import { spotSummary } from "../../../../core/map/mapSpots.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpenSpot } from "../../../hooks/useOpen.js";
import { PlaceRow } from "../../common/PlaceRow.js";
import { Row } from "../../common/Row.js";

/** Whatever a pin can stand for, as a row that opens it. Its other props are a PlaceRow's. */
export function SpotRow({ spot, onUse, ...rest }) {
  const content = useContent();
  const openSpot = useOpenSpot();
  if (spot.kind === "place") return <PlaceRow place={spot.item} onUse={onUse} {...rest} />;

  function openRow() {
    onUse?.();
    openSpot(spot);
  }
  return <Row category={spot.category} title={spot.name} lines={[spotSummary(content, spot)]} onPress={openRow} />;
}
