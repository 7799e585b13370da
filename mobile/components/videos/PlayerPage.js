import { byId, placesNamedBy } from "../../../core/content/lookup.js";
import { hasWalks } from "../../../core/routes/network.js";
import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { Button } from "../common/Button.js";
import { GonePage } from "../common/GonePage.js";
import { Page } from "../common/Page.js";
import { PlaceRows } from "../common/PlaceRows.js";
import { Playback } from "./sections/Playback.js";

export function PlayerPage({ route }) {
  const content = useContent();
  const open = useOpen();
  const video = byId(content.videos, route.params.id);
  if (!video) return <GonePage thing="video" />;

  const { fromPlaceId: from, toPlaceId: to } = video;
  const ends = placesNamedBy(content, { placeIds: [from, to] });
  return (
    <Page title={video.title}>
      <Playback video={video} />
      {ends.length === 2 && hasWalks(content) && (
        <Button icon="walk" label="Directions between these places" onPress={() => open("Directions", { from, to })} />
      )}
      <PlaceRows title="From and to" places={ends} />
    </Page>
  );
}
