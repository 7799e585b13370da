import { useCallback, useEffect, useState } from "react";
import { succeeded } from "../../core/updates/outcomeWords.js";
import { watchForeground } from "../services/foreground.js";
import { useLaunched } from "./useLaunch.js";

function useCheck() {
  const { guide, records } = useLaunched();
  return useCallback(async () => {
    const result = await guide.check();
    const lastCheckedAt = new Date().toISOString();
    await records.change("syncState", before => ({
      contentVersion: result.version,
      lastCheckedAt,
      lastSuccessAt: succeeded(result) ? lastCheckedAt : (before?.lastSuccessAt ?? null),
    }));
    return result;
  }, [guide, records]);
}

/** Looks for an update at launch, on returning to the front, and on a push. The app's root calls it once. */
export function useAutomaticUpdates(pushChannel) {
  const check = useCheck();

  useEffect(() => {
    check();
    return watchForeground(inFront => inFront && check());
  }, [check]);

  useEffect(() => {
    pushChannel?.subscribe(event => event?.type === "content-updated" && check());
    return () => pushChannel?.unsubscribe();
  }, [pushChannel, check]);
}

/** A check that the user asks for. `onResult` receives { outcome, version }. */
export function useRequestedUpdate(onResult) {
  const check = useCheck();
  const [checking, setChecking] = useState(false);

  async function request() {
    setChecking(true);
    onResult(await check());
    setChecking(false);
  }

  return { checking, request };
}
