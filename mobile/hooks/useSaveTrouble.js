import { useEffect } from "react";
import { useStore } from "zustand";
import { watchForeground } from "../services/foreground.js";
import { useLaunched } from "./useLaunch.js";

function worstOf({ troubles, setAside }) {
  // The time of the last check is the app's own note, and nothing that the user would miss.
  const { syncState, ...usersOwn } = troubles;
  const kinds = Object.values(usersOwn);
  return ["unsaved", "unread"].find(kind => kinds.includes(kind)) ?? (setAside ? "setAside" : null);
}

/** The worst trouble with the records, and what the user's answer does. Leaving or returning also tries again. */
export function useSaveTrouble() {
  const { records } = useLaunched();
  const trouble = useStore(records.store, worstOf);
  useEffect(() => watchForeground(records.saveAll), [records]);

  const acknowledge = () => records.store.setState({ setAside: false });
  return { trouble, answer: trouble === "setAside" ? acknowledge : records.saveAll };
}
