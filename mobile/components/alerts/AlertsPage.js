import { activeAlerts, unreadAlerts } from "../../../core/alerts/activeAlerts.js";
import { useContent } from "../../hooks/useContent.js";
import { useNow } from "../../hooks/useNow.js";
import { useRecord } from "../../hooks/useRecord.js";
import { ListPage } from "../common/ListPage.js";
import { AlertCard } from "./elements/AlertCard.js";

const EMPTY = { icon: "bell-outline", title: "No alerts just now", text: "Moves and closures will be listed here." };

export function AlertsPage() {
  const content = useContent();
  const now = useNow();
  const [alertReads] = useRecord("alertReads");
  const unread = new Set(unreadAlerts(content, alertReads, now));
  const show = alert => <AlertCard alert={alert} isNew={unread.has(alert)} />;
  return <ListPage title="Alerts" items={activeAlerts(content, now)} show={show} empty={EMPTY} />;
}
