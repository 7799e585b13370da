import { StyleSheet } from "react-native";
import { byId } from "../../../../core/content/lookup.js";
import { durationText } from "../../../../core/words/measures.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { carded } from "../../../styles/theme.js";
import { Picture } from "../../common/Picture.js";
import { Row } from "../../common/Row.js";
import { Tappable } from "../../common/Tappable.js";
import { Strong } from "../../common/Words.js";

export function VideoCard({ video }) {
  const { places } = useContent();
  const open = useOpen();
  const [from, to] = [video.fromPlaceId, video.toPlaceId].map(id => byId(places, id)?.name);
  const lines = [from && to && `From ${from} to ${to}`, durationText(video.durationSec)].filter(Boolean);

  return (
    <Tappable
      label={[video.title, ...lines].join(", ")}
      onPress={() => open("Video", { id: video.id })}
      style={styles.card}
    >
      <Picture path={video.thumbnail} style={styles.thumbnail} />
      <Row category="video" title={<Strong>{video.title}</Strong>} lines={lines} opens={["Video", video.id]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { ...carded, overflow: "hidden" },
  thumbnail: { width: "100%", aspectRatio: 16 / 9 },
});
