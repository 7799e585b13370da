import { modeLabel } from "../../../../core/content/categories.js";
import { videosFor } from "../../../../core/places/linked.js";
import { walkText } from "../../../../core/visits/visitWords.js";
import { dotted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { RowCard, Section } from "../../common/Card.js";
import { VideoRow } from "../../common/ItemRows.js";
import { Row } from "../../common/Row.js";

const NEAREST = { entrance: "Nearest entrance", place: "Nearest car park", stop: "Nearest stop" };

/** The best starts, each a tap from its line, and the place's video guides. */
export function GettingThere({ place, arrivals = [] }) {
  const videos = videosFor(useContent(), place);
  const open = useOpen();
  if (arrivals.length + videos.length === 0) return null;

  return (
    <Section title="Getting there">
      <RowCard>
        {arrivals.map(({ spot: { ref, kind, name, category, item }, minutes }) => (
          <Row
            key={ref}
            category={category}
            title={name}
            lines={[
              dotted(NEAREST[kind], walkText({ minutes })),
              item.routes?.length > 0 && dotted(modeLabel(category), item.routes.join(", ")),
            ]}
            mark="chevron-right"
            onPress={() => open("Directions", { from: ref, to: place.id })}
          />
        ))}
        {videos.map(video => (
          <VideoRow key={video.id} video={video} mark="chevron-right" />
        ))}
      </RowCard>
    </Section>
  );
}
