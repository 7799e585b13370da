import { withCommas } from "../../../core/words/phrases.js";
import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { RowCard } from "../common/Card.js";
import { ListPage } from "../common/ListPage.js";
import { Row } from "../common/Row.js";
import { SwitchboardButton } from "../common/SwitchboardButton.js";
import { Strong } from "../common/Words.js";
import { ContactLinks } from "./elements/ContactLinks.js";

const EMPTY = { icon: "phone-outline", title: "No contacts are listed", text: "A place's own number is on its page." };

export function ContactsPage() {
  const { contacts, switchboard } = useContent();
  const open = useOpen();
  const header = switchboard && !contacts.some(({ phone }) => phone === switchboard) ? <SwitchboardButton /> : null;

  function show(contact) {
    const { id, name, department, hours, phone, email } = contact;
    return (
      <RowCard>
        <Row
          category="contact"
          title={<Strong>{name}</Strong>}
          lines={[department, hours]}
          label={withCommas(name, department, hours)}
          mark="chevron-right"
          opens={["Contact", id]}
          onPress={() => open("Contact", { id })}
        />
        {Boolean(phone || email) && <ContactLinks contact={contact} />}
      </RowCard>
    );
  }

  return <ListPage title="Contacts" items={contacts} show={show} header={header} empty={EMPTY} />;
}
