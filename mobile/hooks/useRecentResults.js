import { useCallback, useMemo } from "react";
import { recentEntries, withRecentResult } from "../../core/search/recentResults.js";
import { useContent } from "./useContent.js";
import { useNow } from "./useNow.js";
import { useRecord } from "./useRecord.js";

/** The search results that were last opened, newest first. */
export function useRecentResults() {
  const content = useContent();
  const now = useNow();
  const [recent, change] = useRecord("recentResults");
  return {
    entries: useMemo(() => recentEntries(content, recent, now), [content, recent, now]),
    remember: useCallback(entry => change(kept => withRecentResult(kept, entry)), [change]),
    clear: () => change(() => []),
  };
}
