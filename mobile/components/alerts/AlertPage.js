import { useEffect } from "react";
import { isActive, withAlertRead } from "../../../core/alerts/activeAlerts.js";
import { alertDates } from "../../../core/alerts/alertDates.js";
import { byId, placesNamedBy } from "../../../core/content/lookup.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useRecord } from "../../hooks/useRecord.js";
import { GonePage } from "../common/GonePage.js";
import { Notice } from "../common/Notice.js";
import { Page } from "../common/Page.js";
import { PlaceRows } from "../common/PlaceRows.js";
import { Words } from "../common/Words.js";

export function AlertPage({ route }) {
  const content = useContent();
  const locale = useLocale();
  const now = useNow();
  const [, changeReads] = useRecord("alertReads");
  const { id } = route.params;
  const alert = byId(content.alerts, id);
  const active = alert && isActive(alert, now);

  useEffect(() => {
    const at = Date.now();
    if (active) changeReads(reads => withAlertRead(reads, id, at));
  }, [active, id, changeReads]);

  if (!alert) return <GonePage thing="alert" />;
  // A planned visit can lead to an alert that has yet to start, and an old link to one that is over.
  const standing = now < Date.parse(alert.startsAt) ? "Starts later" : "This has ended";
  return (
    <Page title={alert.title}>
      <Notice tone="alert" title={active ? "" : standing} text={alertDates(content, alert, locale)} />
      {Boolean(alert.body) && <Words size="lead">{alert.body}</Words>}
      <PlaceRows title="Affected places" places={placesNamedBy(content, alert)} />
    </Page>
  );
}
