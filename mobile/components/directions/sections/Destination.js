import { spotSummary } from "../../../../core/map/mapSpots.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpenSpot } from "../../../hooks/useOpen.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { IconButton } from "../../common/Button.js";
import { RowCard } from "../../common/Card.js";
import { VideoRow } from "../../common/ItemRows.js";
import { Row } from "../../common/Row.js";

/** Where the walk ends, with its building, floor and phone, below any `videos` of the way there. */
export function Destination({ spot, videos = [] }) {
  const content = useContent();
  const openSpot = useOpenSpot();
  const { call } = useReachOut();
  const phone = spot.item?.phone;

  return (
    <RowCard>
      {videos.map(video => (
        <VideoRow key={video.id} video={video} />
      ))}
      {spot.item && (
        <Row
          category={spot.category}
          title={spot.name}
          lines={[spotSummary(content, spot), phone]}
          onPress={() => openSpot(spot)}
        >
          {phone && <IconButton label={`Call ${spot.name}`} icon="phone" onPress={() => call(phone)} />}
        </Row>
      )}
    </RowCard>
  );
}
