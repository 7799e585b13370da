import { videosFor } from "../../../../core/places/linked.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { RowCard, Section } from "../../common/Card.js";
import { FindingRow } from "../../common/FindingRow.js";
import { VideoRow } from "../../common/ItemRows.js";

/** The best starts, each a tap from its line, and the place's video guides. */
export function GettingThere({ place, arrivals = [] }) {
  const videos = videosFor(useContent(), place);
  const open = useOpen();
  if (arrivals.length + videos.length === 0) return null;

  return (
    <Section title="Getting there">
      <RowCard>
        {arrivals.map(finding => (
          <FindingRow
            key={finding.what}
            finding={finding}
            onPress={() => open("Directions", { from: finding.nearest.spot.ref, to: place.id })}
          />
        ))}
        {videos.map(video => (
          <VideoRow key={video.id} video={video} mark="chevron-right" />
        ))}
      </RowCard>
    </Section>
  );
}
