import { videosFor } from "../../../../core/places/linked.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { Findings } from "../../common/Findings.js";
import { VideoRow } from "../../common/ItemRows.js";

/** The best starts, each a tap from its line, and the place's video guides. */
export function GettingThere({ place, arrivals = [] }) {
  const videos = videosFor(useContent(), place);
  const open = useOpen();
  if (arrivals.length + videos.length === 0) return null;

  return (
    <Findings
      title="Getting there"
      findings={arrivals}
      onChoose={({ ref }) => open("Directions", { from: ref, to: place.id })}
    >
      {videos.map(video => (
        <VideoRow key={video.id} video={video} mark="chevron-right" />
      ))}
    </Findings>
  );
}
