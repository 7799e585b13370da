import { AccessibilityInfo, TextInput } from "react-native";

// On a phone, the focus is that of VoiceOver or TalkBack.

export const moveFocus = view => AccessibilityInfo.sendAccessibilityEvent(view, "focus");

export const isTyping = () => Boolean(TextInput.State.currentlyFocusedInput());

/** iOS is asked to finish what it is saying first. */
export const announce = text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** A screen reader scrolls by itself, and finds a neighbour when what it was on goes. */
export function letKeysScroll() {}
export function watchFocus() {}
