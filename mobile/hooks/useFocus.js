import { createContext, useContext, useEffect, useRef, useState } from "react";
import { isTyping, moveFocus, watchFocus } from "../services/focus";

export { letKeysScroll } from "../services/focus";

/** Holds refs to a screen's `heading`, and to the control in it that was `lastPressed`. */
export const FocusMarks = createContext({ isInFront: () => true });

/** A view cannot take the focus until it has been drawn. A field that has it by then keeps it. */
function focusSoon({ isInFront, heading }, preferred) {
  requestAnimationFrame(() => {
    const view = preferred?.current ?? heading?.current;
    if (view && isInFront() && !isTyping()) moveFocus(view);
  });
}

export const useFocusWatch = () => useEffect(watchFocus, []);

/** A screen's FocusMarks. On Back the focus returns to what was pressed, and from another tab to the heading. */
export function useFocusMarks(navigation, key) {
  const [marks] = useState({ isInFront: navigation.isFocused });

  useEffect(() => {
    let leftFor = null;
    const leave = () => (leftFor = navigation.getState().routes.at(-1).key === key ? "tab" : "screen");
    const comeBack = () => leftFor && focusSoon(marks, leftFor === "screen" ? marks.lastPressed : null);
    const stops = [navigation.addListener("blur", leave), navigation.addListener("focus", comeBack)];
    return () => stops.forEach(stop => stop());
  }, [navigation, key, marks]);

  return marks;
}

/** The ref of a screen's heading. It takes the focus as it appears: when the screen opens, or swaps all that it shows. */
export function useHeadingFocus() {
  const marks = useContext(FocusMarks);
  const heading = useRef(null);
  useEffect(() => {
    marks.heading = heading;
    focusSoon(marks);
  }, [marks]);
  return heading;
}

/** The `ref` and `onPress` of a control that the focus can come back to. */
export function useMarkedPress(onPress) {
  const marks = useContext(FocusMarks);
  const ref = useRef(null);
  return {
    ref,
    onPress(event) {
      marks.lastPressed = ref;
      return onPress(event);
    },
  };
}
