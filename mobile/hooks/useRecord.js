import { useCallback } from "react";
import { useStore } from "zustand";
import { useLaunched } from "./useLaunch.js";

/**
 * One of the user's records, and a way to change it. A change is a pure function of the value, and may be run more
 * than once. A save that fails is shown by the app itself.
 *
 * @example const [avoidSteps, changeAvoidSteps] = useRecord("avoidSteps"); changeAvoidSteps(() => true);
 */
export function useRecord(kind) {
  const { records } = useLaunched();
  const value = useStore(records.store, state => state.values[kind]);
  return [value, useCallback(makeChange => records.change(kind, makeChange), [records, kind])];
}
