import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useDeferredValue, useState, useSyncExternalStore } from "react";
import { useTablet } from "./useTablet.js";

function useIsTabChosen() {
  const tab = useNavigation().getParent();
  const watch = useCallback(
    heed => {
      const endings = ["focus", "blur"].map(event => tab.addListener(event, heed));
      return () => endings.forEach(end => end());
    },
    [tab]
  );
  return useSyncExternalStore(watch, tab.isFocused);
}

/** Whether another screen hides this one. On a tablet, one that has opened a page stays in sight beside it. */
export function useIsCovered() {
  const [focused, tablet, tabChosen] = [useIsFocused(), useTablet(), useIsTabChosen()];
  return !focused && !(tablet && tabChosen);
}

/** How many times this screen has come back into sight. It goes up just after the paint that shows it. */
export function useTimesUncovered() {
  const covered = useIsCovered();
  const [seen, setSeen] = useState({ covered, times: 0 });
  if (seen.covered !== covered) setSeen({ covered, times: seen.times + (covered ? 0 : 1) });
  return useDeferredValue(seen.times);
}
