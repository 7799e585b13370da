import { urgentHelp } from "../../../core/places/urgentHelp.js";
import { useContent } from "../../hooks/useContent.js";
import { useNow } from "../../hooks/useNow.js";
import { useFirstFew } from "../../hooks/usePainted.js";
import { AfterPaint } from "../common/AfterPaint.js";
import { RowCard, Section } from "../common/Card.js";
import { GuideAge } from "../common/GuideAge.js";
import { ContactRow } from "../common/ItemRows.js";
import { Notice } from "../common/Notice.js";
import { Page } from "../common/Page.js";
import { SwitchboardButton } from "../common/SwitchboardButton.js";
import { EmergencyPlace } from "./elements/EmergencyPlace.js";
import { EmergencyCall } from "./sections/EmergencyCall.js";

export function EmergencyPage() {
  const content = useContent();
  const { places, lines } = urgentHelp(content, useNow());
  const note = content.emergencyNote;

  return (
    <Page title="Emergency">
      <EmergencyCall />
      {useFirstFew(places, 2).map(place => (
        <EmergencyPlace key={place.id} place={place} />
      ))}
      {places.length === 0 && (
        <Notice tone="alert" icon="alert" title="This guide lists no emergency department here" text={note} />
      )}
      {places.length > 0 && note !== "" && <Notice text={note} />}
      <AfterPaint>
        {lines.length > 0 && (
          <Section title="Urgent phone lines">
            <RowCard>
              {lines.map(line => (
                <ContactRow key={line.id} prose contact={line} />
              ))}
            </RowCard>
          </Section>
        )}
        <SwitchboardButton />
        <GuideAge />
      </AfterPaint>
    </Page>
  );
}
