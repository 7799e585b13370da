import { listedPlace } from "../../../../core/content/lookup.js";
import { whenText } from "../../../../core/visits/visitTime.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useToday, useVisitPlan } from "../../../hooks/useVisits.js";
import { Row } from "../../common/Row.js";
import { Strong } from "../../common/Words.js";

export function VisitRow({ visit, warnings = [] }) {
  const { name, category } = listedPlace(useContent(), visit.placeId) ?? visit;
  const when = whenText(visit, useToday(), useLocale());
  const open = useOpen();
  const shownWarnings = warnings.map(({ key, title }) => (
    <Strong key={key} tone="alert">
      {title}
    </Strong>
  ));

  return (
    <Row
      prose
      category={category}
      icon="calendar"
      title={name}
      lines={[when, ...shownWarnings]}
      label={[name, when, ...warnings.map(warning => warning.title)].join(", ")}
      mark="chevron-right"
      opens={["Visit", visit.id]}
      onPress={() => open("Visit", { id: visit.id })}
    />
  );
}

export function ComingVisitRow({ visit }) {
  return <VisitRow visit={visit} warnings={useVisitPlan(visit)?.warnings} />;
}
