import { useOpen } from "../../../hooks/useOpen.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { Button } from "../../common/Button.js";
import { Notice } from "../../common/Notice.js";
import { SwitchboardButton } from "../../common/SwitchboardButton.js";

function LateNotice({ place: { name, phone } }) {
  const { call } = useReachOut();
  return (
    <Notice tone="alert" icon="clock-alert-outline" title="Running late?">
      {phone ? <Button icon="phone" label={`Call ${name}`} onPress={() => call(phone)} /> : <SwitchboardButton />}
    </Notice>
  );
}

export function VisitWarnings({ plan: { late, place, warnings } }) {
  const open = useOpen();
  return (
    <>
      {late && place && <LateNotice place={place} />}
      {warnings.map(({ key, title, text, alertId }) =>
        alertId ? (
          <Notice key={key} tone="alert" title={title} onPress={() => open("Alert", { id: alertId })} />
        ) : (
          <Notice key={key} tone="alert" icon="alert" title={title} text={text} />
        )
      )}
    </>
  );
}
