import { openWords } from "../../../../core/hours/openWords.js";
import { detourWords, doorCautions } from "../../../../core/routes/walkWords.js";
import { whenText } from "../../../../core/visits/visitTime.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useToday } from "../../../hooks/useVisits.js";
import { GuideAge } from "../../common/GuideAge.js";
import { Notice } from "../../common/Notice.js";

function ShutNotice({ place, at, visit }) {
  const hours = openWords(useContent(), place, at, useLocale());
  if (!hours || hours.open) return null;
  // "Opens tomorrow" would be counted from the day of the visit, and read as from today.
  const text = visit || !hours.detail ? `Hours: ${place.hours}` : `It ${hours.detail}.`;
  return (
    <Notice tone="alert" icon="clock-outline" title={`${place.name} is closed ${visit ? "then" : "now"}`} text={text} />
  );
}

/** What someone should know before they set off. */
export function WalkNotices({ walk, to, at, visit }) {
  const content = useContent();
  const locale = useLocale();
  const today = useToday();
  const open = useOpen();
  const cautions = walk.found ? doorCautions(content, walk, at, locale) : [];

  return (
    <>
      {visit && <Notice icon="calendar" text={`For your visit: ${whenText(visit, today, locale)}`} />}
      {to.kind === "place" && <ShutNotice place={to.item} at={at} visit={visit} />}
      {walk.closures.map(alert => (
        <Notice
          key={alert.id}
          tone="alert"
          title={alert.title}
          text={detourWords(content, walk, alert)}
          onPress={() => open("Alert", { id: alert.id })}
        />
      ))}
      {cautions.length > 0 && <Notice tone="alert" icon="door" text={cautions.join(" ")} />}
      <GuideAge />
    </>
  );
}
