import { httpsUrl } from "../../../../core/content/links.js";
import { contactsFor } from "../../../../core/places/linked.js";
import { useContent } from "../../../hooks/useContent.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { RowCard, Section } from "../../common/Card.js";
import { ContactRow } from "../../common/ItemRows.js";
import { Row } from "../../common/Row.js";

const BOOKING = { icon: "calendar-edit", title: "Book, change or cancel", mark: "open-in-new", role: "link" };

export function GetInTouch({ place }) {
  const contacts = contactsFor(useContent(), place);
  const { call, email, openPage } = useReachOut();
  const { phone, email: address } = place;
  const page = httpsUrl(place.bookingUrl);
  const ways = [
    page && { ...BOOKING, lines: ["Hospital website"], onPress: () => openPage(page) },
    phone && { icon: "phone-outline", title: "Phone", lines: [phone], onPress: () => call(phone) },
    address && { icon: "email-outline", title: "Email", lines: [address], onPress: () => email(address) },
  ].filter(Boolean);
  if (ways.length + contacts.length === 0) return null;

  return (
    <Section title="Get in touch">
      <RowCard>
        {ways.map(way => (
          <Row key={way.title} prose mark="chevron-right" {...way} />
        ))}
        {contacts.map(contact => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowCard>
    </Section>
  );
}
