import { useEffect } from "react";
import { announce } from "../services/focus";

/** Has a phone say `text` whenever it changes, after any move of the focus, which would cut it short. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) requestAnimationFrame(() => announce(text));
  }, [text]);
}
