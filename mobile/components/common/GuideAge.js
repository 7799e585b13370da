import { guideAgeWarning } from "../../../core/updates/guideAge.js";
import { useContent } from "../../hooks/useContent.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useRecord } from "../../hooks/useRecord.js";
import { Notice } from "./Notice.js";

/** Says how old the guide is, once it has gone a week without being confirmed. */
export function GuideAge() {
  const [syncState] = useRecord("syncState");
  const warning = guideAgeWarning(useContent(), syncState, useNow());
  const open = useOpen();
  return warning && <Notice icon="history" text={warning} onPress={() => open("Information")} />;
}
