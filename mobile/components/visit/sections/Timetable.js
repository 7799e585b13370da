import { fullName } from "../../../../core/content/spots.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { allowanceText, onwardText, startNotes } from "../../../../core/visits/visitWords.js";
import { timeText } from "../../../../core/words/measures.js";
import { dotted, withCommas } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen, useOpenSpot } from "../../../hooks/useOpen.js";
import { RowCard } from "../../common/Card.js";
import { Row } from "../../common/Row.js";
import { Strong, Words } from "../../common/Words.js";

function Stage({ lead, lines, ...row }) {
  const label = withCommas(lead, ...lines);
  return <Row prose title={<Strong>{lead}</Strong>} lines={lines} label={label} mark="chevron-right" {...row} />;
}

/** Where to be and when: first the start, then the place, and what the time between them allows for. */
export function Timetable({ plan }) {
  const content = useContent();
  const locale = useLocale();
  const open = useOpen();
  const openSpot = useOpenSpot();
  const { visit, place, start, arriveBy } = plan;

  return (
    <>
      <RowCard>
        {start && (
          <Stage
            category={start.category}
            lead={dotted(arriveBy && `By ${timeText(arriveBy.minutes, locale)}`, fullName(start))}
            lines={[onwardText(plan), startNotes(plan)]}
            onPress={() => openSpot(start)}
          />
        )}
        <Stage
          category={place.category}
          lead={dotted(timeText(visit.minutes, locale), place.name)}
          lines={[whereabouts(content, place)]}
          onPress={() => open("Place", { id: place.id })}
        />
      </RowCard>
      <Words tone="muted">{allowanceText(plan)}</Words>
    </>
  );
}
