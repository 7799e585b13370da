import { startTransition, useCallback, useContext, useLayoutEffect, useState } from "react";
import { FocusMarks } from "./useFocus.js";
import { useLaunched } from "./useLaunch.js";

/**
 * One of the user's records, and a way to change it. A change is a pure function of the value, and may be run more
 * than once. A save that fails is shown by the app itself. Screens behind the one in front catch up after it.
 *
 * @example const [avoidSteps, changeAvoidSteps] = useRecord("avoidSteps"); changeAvoidSteps(() => true);
 */
export function useRecord(kind) {
  const { store, change } = useLaunched().records;
  const { isInFront } = useContext(FocusMarks);
  const [value, setValue] = useState(store.getState().values[kind]);

  useLayoutEffect(() => {
    const show = () => setValue(store.getState().values[kind]);
    show();
    return store.subscribe(({ values }, before) => {
      if (values[kind] === before.values[kind]) return;
      if (isInFront()) show();
      else startTransition(show);
    });
  }, [store, kind, isInFront]);

  return [value, useCallback(makeChange => change(kind, makeChange), [change, kind])];
}
