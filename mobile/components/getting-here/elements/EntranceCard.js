import { entranceSpot } from "../../../../core/content/spots.js";
import { useOnline } from "../../../hooks/useOnline.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { ActionTile } from "../../common/ActionTile.js";
import { Card } from "../../common/Card.js";
import { Wrap } from "../../common/Chip.js";
import { Heading, Words } from "../../common/Words.js";

export function EntranceCard({ entrance, level }) {
  const open = useOpen();
  const online = useOnline();
  const { openInMaps } = useReachOut();
  const { name, address, notes, lat, lng } = entrance;
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

  return (
    <Card>
      <Heading level={level}>{name}</Heading>
      {Boolean(address) && <Words selectable>{address}</Words>}
      {Boolean(notes) && <Words tone="muted">{notes}</Words>}
      <Words tone="muted" selectable>
        {coordinates}
      </Words>
      <Wrap>
        {online && (
          <ActionTile
            icon="open-in-new"
            label="Open in maps"
            spoken={`Open in maps: ${name}`}
            onPress={() => openInMaps(entrance, address || coordinates)}
          />
        )}
        <ActionTile
          icon="map-outline"
          label="Show on map"
          spoken={`Show on map: ${name}`}
          onPress={() => open("Map", { show: entranceSpot(entrance).ref })}
        />
      </Wrap>
    </Card>
  );
}
