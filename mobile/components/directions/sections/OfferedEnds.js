import { offeredEnds } from "../../../../core/routes/offeredEnds.js";
import { placesVisitedToday } from "../../../../core/visits/visits.js";
import { useContent } from "../../../hooks/useContent.js";
import { useFavouritePlaces } from "../../../hooks/useFavourites.js";
import { useNow } from "../../../hooks/useNow.js";
import { useRecord } from "../../../hooks/useRecord.js";
import { useNearestNeeds } from "../../../hooks/useSurroundings.js";
import { Findings } from "../../common/Findings.js";
import { EndChoices } from "../elements/EndChoices.js";

function NearestNeeds({ from, onChoose }) {
  const findings = useNearestNeeds(from);
  return (
    findings?.some(({ nearest }) => nearest) && <Findings title="Nearest" findings={findings} onChoose={onChoose} />
  );
}

/** What can be chosen for one `end` of a walk without a search, given any `other` end. */
export function OfferedEnds({ end, other, onChoose }) {
  const content = useContent();
  const [visits] = useRecord("visits");
  const visited = placesVisitedToday(content, visits, useNow());
  const groups = offeredEnds(content, { visited, favourites: useFavouritePlaces(), other });
  return (
    <>
      {end === "to" && other && <NearestNeeds from={other} onChoose={onChoose} />}
      {groups.map(group => (
        <EndChoices key={group.title} {...group} onChoose={onChoose} />
      ))}
    </>
  );
}
