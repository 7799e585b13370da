import { httpsUrl } from "../../../../core/content/links.js";
import { contactsFor } from "../../../../core/places/linked.js";
import { useContent } from "../../../hooks/useContent.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { RowCard, Section } from "../../common/Card.js";
import { ContactRow } from "../../common/ItemRows.js";
import { Row } from "../../common/Row.js";

export function GetInTouch({ place }) {
  const contacts = contactsFor(useContent(), place);
  const { call, email, openPage } = useReachOut();
  const { phone, email: address } = place;
  const page = httpsUrl(place.bookingUrl);
  if (!page && !phone && !address && contacts.length === 0) return null;

  return (
    <Section title="Get in touch">
      <RowCard>
        {page && (
          <Row
            icon="calendar-edit"
            title="Book, change or cancel"
            lines={["Hospital website"]}
            mark="open-in-new"
            role="link"
            onPress={() => openPage(page)}
          />
        )}
        {phone && (
          <Row
            prose
            icon="phone-outline"
            title="Phone"
            lines={[phone]}
            mark="chevron-right"
            onPress={() => call(phone)}
          />
        )}
        {address && (
          <Row
            prose
            icon="email-outline"
            title="Email"
            lines={[address]}
            mark="chevron-right"
            onPress={() => email(address)}
          />
        )}
        {contacts.map(contact => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowCard>
    </Section>
  );
}
