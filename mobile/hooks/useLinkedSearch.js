import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useSearch } from "./useSearch.js";

/**
 * The Search tab's search, kept in step with its link. Opening the tab with `q` searches for that, and with `typing`
 * starts afresh in the field that `field` is given to.
 */
export function useLinkedSearch() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const searching = useSearch(params?.q);
  const { query, replace } = searching;
  const field = useRef(null);

  useEffect(() => {
    if (!params || params.fromField) return;
    replace(params.q ?? "");
    // A tab that was hidden cannot take the focus until it has been drawn.
    if (params.typing) requestAnimationFrame(() => field.current?.focus());
  }, [params, replace]);

  const linked = useRef(query);
  useEffect(() => {
    if (query !== linked.current) navigation.setParams({ q: query, fromField: true });
    linked.current = query;
  }, [navigation, query]);

  return { ...searching, field };
}
