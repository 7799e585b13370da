import { useOpen } from "../../../hooks/useOpen.js";
import { Notice } from "../../common/Notice.js";

export function VisitWarnings({ warnings }) {
  const open = useOpen();
  return warnings.map(({ key, title, text, alertId }) =>
    alertId ? (
      <Notice key={key} tone="alert" title={title} onPress={() => open("Alert", { id: alertId })} />
    ) : (
      <Notice key={key} tone="alert" icon="alert" title={title} text={text} />
    )
  );
}
