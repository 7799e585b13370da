import { isOver } from "../../../core/visits/visits.js";
import { useContent } from "../../hooks/useContent.js";
import { useNow } from "../../hooks/useNow.js";
import { useVisits } from "../../hooks/useVisits.js";
import { RowCard, Section } from "../common/Card.js";
import { Page } from "../common/Page.js";
import { NoVisits } from "./elements/NoVisits.js";
import { ComingVisitRow, VisitRow } from "./elements/VisitRow.js";

export function VisitsPage() {
  const content = useContent();
  const now = useNow();
  const { visits } = useVisits();
  const past = visits.filter(visit => isOver(content, visit, now)).reverse();
  const coming = visits.filter(visit => !past.includes(visit));

  return (
    <Page title="Your visits">
      {coming.length === 0 && <NoVisits />}
      <RowCard>
        {coming.map(visit => (
          <ComingVisitRow key={visit.id} visit={visit} />
        ))}
      </RowCard>
      {past.length > 0 && (
        <Section title="Past visits">
          <RowCard>
            {past.map(visit => (
              <VisitRow key={visit.id} visit={visit} />
            ))}
          </RowCard>
        </Section>
      )}
    </Page>
  );
}
