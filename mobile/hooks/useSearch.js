import debounce from "lodash.debounce";
import { useCallback, useEffect, useMemo, useState } from "react";
import { isSearchable, prepareSearch, search } from "../../core/search/search.js";
import { TYPING_PAUSE } from "../constants/typing.js";
import { useContent } from "./useContent.js";
import { useNow } from "./useNow.js";
import { usePainted } from "./usePainted.js";

/**
 * A search field's state. `text` follows every key, and `query` follows it at a pause, on `settle`, or at once on
 * `replace`. `results` is null until there is enough to search for.
 */
export function useSearch(initial = "") {
  const content = useContent();
  const now = useNow();
  const painted = usePainted();
  const [text, setText] = useState(initial);
  const [query, setQuery] = useState(initial);

  const setQuerySoon = useMemo(() => debounce(setQuery, TYPING_PAUSE), []);
  useEffect(() => setQuerySoon.cancel, [setQuerySoon]);

  // The index is built while the user reaches for the first key.
  useEffect(() => {
    if (painted) prepareSearch(content);
  }, [painted, content]);

  const type = useCallback(
    typed => {
      setText(typed);
      setQuerySoon(typed);
    },
    [setQuerySoon]
  );
  const replace = useCallback(
    typed => {
      type(typed);
      setQuerySoon.flush();
    },
    [type, setQuerySoon]
  );

  const results = useMemo(
    () => (painted && isSearchable(query) ? search(content, query, now) : null),
    [painted, content, query, now]
  );
  return { text, query, results, type, replace, settle: setQuerySoon.flush };
}
