import { useEffect } from "react";
import { useStore } from "zustand";
import { nextAlertChange } from "../../core/alerts/activeAlerts.js";
import { MINUTE } from "../../core/time/campusClock.js";
import { watchForeground } from "../services/foreground.js";
import { useContent } from "./useContent.js";
import { useLaunched } from "./useLaunch.js";

/** The present instant. It moves on each minute, and whenever an alert starts or ends. */
export const useNow = () => useStore(useLaunched().clock, state => state.now);

/** Keeps `useNow` moving. The app's root calls it once. */
export function useClockwork() {
  const { clock } = useLaunched();
  const content = useContent();

  useEffect(() => {
    let timer;
    const dueAfter = at => Math.min(at + MINUTE - (at % MINUTE), nextAlertChange(content, at));

    function tick() {
      const now = Date.now();
      if (dueAfter(now) !== dueAfter(clock.getState().now)) clock.setState({ now });
      clearTimeout(timer);
      timer = setTimeout(tick, dueAfter(now) - now);
    }

    tick();
    const stopWatching = watchForeground(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [clock, content]);
}
