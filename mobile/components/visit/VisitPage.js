import { listedPlace } from "../../../core/content/lookup.js";
import { isOver } from "../../../core/visits/visits.js";
import { whenText } from "../../../core/visits/visitTime.js";
import { LETTER_REMINDER } from "../../../core/visits/visitWords.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useToday, useVisitPlan, useVisits } from "../../hooks/useVisits.js";
import { RowCard } from "../common/Card.js";
import { GuideAge } from "../common/GuideAge.js";
import { Notice } from "../common/Notice.js";
import { Page } from "../common/Page.js";
import { Row } from "../common/Row.js";
import { Headline } from "./elements/Headline.js";
import { NoVisits } from "./elements/NoVisits.js";
import { VisitWarnings } from "./elements/VisitWarnings.js";
import { VisitWay } from "./elements/VisitWay.js";
import { Timetable } from "./sections/Timetable.js";
import { VisitActions } from "./sections/VisitActions.js";
import { VisitsPage } from "./VisitsPage.js";

/** One visit. Its link does not say which, so where there are several, a link lists them. */
export function VisitPage({ route }) {
  const { visits } = useVisits();
  const id = route.params?.id;
  if (!id && visits.length > 1) return <VisitsPage />;
  const visit = visits.find(each => !id || each.id === id);
  return <Page title="Your visit">{visit ? <VisitDetails visit={visit} /> : <NoVisits />}</Page>;
}

function VisitDetails({ visit }) {
  const content = useContent();
  const plan = useVisitPlan(visit);
  const over = isOver(content, visit, useNow());
  const when = whenText(visit, useToday(), useLocale());
  const place = listedPlace(content, visit.placeId);

  return (
    <>
      <Headline title={(place ?? visit).name} text={when} />
      {over && <Notice icon="history" text="The time of this visit has passed." />}
      {plan && (
        <>
          {!over && <VisitWarnings plan={plan} />}
          {place && <Timetable plan={plan} />}
          <VisitWay plan={plan} />
          <VisitActions plan={plan} />
          <RowCard>
            {Boolean(place?.beforeYouCome) && (
              <Row prose icon="bag-personal-outline" title="Before you come" lines={[place.beforeYouCome]} />
            )}
            <Row
              prose
              icon="email-open-outline"
              title={LETTER_REMINDER}
              lines={[`This guide is for ${content.campusName}.`]}
            />
          </RowCard>
          <GuideAge />
        </>
      )}
    </>
  );
}
