import { unreadAlerts } from "../../../../core/alerts/activeAlerts.js";
import { counted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useNow } from "../../../hooks/useNow.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useRecord } from "../../../hooks/useRecord.js";
import { Notice } from "../../common/Notice.js";

/** Counts the active alerts that the user has not opened. */
export function AlertBanner() {
  const [alertReads] = useRecord("alertReads");
  const { length } = unreadAlerts(useContent(), alertReads, useNow());
  const open = useOpen();
  return length > 0 && <Notice tone="alert" title={counted(length, "new alert")} onPress={() => open("Alerts")} />;
}
