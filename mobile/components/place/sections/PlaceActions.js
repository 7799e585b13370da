import { switchboardOf } from "../../../../core/content/switchboard.js";
import { hasWalks } from "../../../../core/routes/network.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useParkedCar } from "../../../hooks/useParkedCar.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { ActionTile } from "../../common/ActionTile.js";
import { Wrap } from "../../common/Chip.js";
import { WayButton } from "../elements/WayButton.js";

function ParkedHere({ place }) {
  const { car, parkAt, forget } = useParkedCar();
  const here = car?.placeId === place.id;
  return <ActionTile icon="car" label="I parked here" chosen={here} onPress={here ? forget : () => parkAt(place)} />;
}

export function PlaceActions({ place }) {
  const content = useContent();
  const open = useOpen();
  const { call } = useReachOut();
  const switchboard = place.phone ? null : switchboardOf(content);

  return (
    <>
      <WayButton place={place} />
      <Wrap>
        {place.phone && <ActionTile icon="phone-outline" label="Call" onPress={() => call(place.phone)} />}
        {switchboard && (
          <ActionTile
            icon="phone-outline"
            label="Switchboard"
            spoken="Call the switchboard"
            onPress={() => call(switchboard)}
          />
        )}
        {hasWalks(content) && (
          <ActionTile icon="map-outline" label="Show on map" onPress={() => open("Map", { show: place.id })} />
        )}
        {place.category === "parking" && <ParkedHere place={place} />}
        {!["parking", "toilets"].includes(place.category) && (
          <ActionTile
            icon="calendar-plus"
            label="Plan a visit"
            onPress={() => open("PlanVisit", { place: place.id })}
          />
        )}
      </Wrap>
    </>
  );
}
