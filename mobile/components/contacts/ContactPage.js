import { byId, placesNamedBy } from "../../../core/content/lookup.js";
import { useContent } from "../../hooks/useContent.js";
import { useReachOut } from "../../hooks/useReachOut.js";
import { Button } from "../common/Button.js";
import { RowCard } from "../common/Card.js";
import { GonePage } from "../common/GonePage.js";
import { Page } from "../common/Page.js";
import { PlaceRows } from "../common/PlaceRows.js";
import { Row } from "../common/Row.js";

export function ContactPage({ route }) {
  const content = useContent();
  const { call, email } = useReachOut();
  const contact = byId(content.contacts, route.params.id);
  if (!contact) return <GonePage thing="contact" />;

  const { name, department, hours, phone, email: address } = contact;
  return (
    <Page title={name}>
      {phone && <Button kind="main" icon="phone" label={`Call ${phone}`} onPress={() => call(phone)} />}
      <RowCard>
        {Boolean(department) && <Row prose icon="account-outline" title="Role or department" lines={[department]} />}
        {Boolean(hours) && <Row prose icon="clock-outline" title="Hours" lines={[hours]} />}
        {address && (
          <Row
            prose
            icon="email-outline"
            title="Email"
            lines={[address]}
            mark="open-in-new"
            onPress={() => email(address)}
          />
        )}
      </RowCard>
      <PlaceRows title="Places" places={placesNamedBy(content, contact)} />
    </Page>
  );
}
