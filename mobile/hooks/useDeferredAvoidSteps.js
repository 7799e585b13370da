import { useAfterPaint } from "./usePainted.js";
import { useRecord } from "./useRecord.js";

/** The Avoid steps switch, one paint behind, and null at first. Walks that wait for it delay no screen and no tap. */
export function useDeferredAvoidSteps() {
  const [avoidSteps] = useRecord("avoidSteps");
  return useAfterPaint(avoidSteps, null);
}
