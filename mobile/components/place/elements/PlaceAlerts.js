import { alertsFor } from "../../../../core/alerts/activeAlerts.js";
import { useContent } from "../../../hooks/useContent.js";
import { useNow } from "../../../hooks/useNow.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { Notice } from "../../common/Notice.js";

export function PlaceAlerts({ place }) {
  const alerts = alertsFor(useContent(), place, useNow());
  const open = useOpen();
  return alerts.map(({ id, title }) => (
    <Notice key={id} tone="alert" title={title} onPress={() => open("Alert", { id })} />
  ));
}
