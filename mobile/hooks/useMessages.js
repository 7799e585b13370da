import { useMemo } from "react";
import { useStore } from "zustand";
import { useLaunched } from "./useLaunch.js";

/**
 * Ways to speak to the user from anywhere. A choice is { label, onPress }.
 *
 * @example tell("Eye Clinic removed", { label: "Undo", onPress: putBack });
 * @example ask({ title: "Delete this visit?", text: "…", choices: [{ label: "Delete", onPress: remove }] });
 */
export function useMessages() {
  const { messages } = useLaunched();
  return useMemo(
    () => ({
      tell: (text, choice) =>
        messages.setState(({ toast }) => ({ toast: { text, choice, earlier: toast?.choice ? toast : null } })),
      ask: question => messages.setState({ question }),
      closeToast: () => messages.setState({ toast: null }),
      showEarlierToast: () => messages.setState(({ toast }) => ({ toast: toast?.earlier ?? null })),
      closeQuestion: () => messages.setState({ question: null }),
    }),
    [messages]
  );
}

export const useToast = () => useStore(useLaunched().messages, state => state.toast);

export const useQuestion = () => useStore(useLaunched().messages, state => state.question);
