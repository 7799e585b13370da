import { useEffect, useMemo, useState } from "react";

/**
 * A value one paint behind. React's own useDeferredValue starts its render before the paint, which one slow component
 * then holds up, and a run of keys or touches can put that render off for seconds.
 */
export function useAfterPaint(value, initial = value) {
  const [shown, setShown] = useState(initial);
  useEffect(() => {
    let isWanted = true;
    const catchUp = () => isWanted && setShown(value);
    requestAnimationFrame(() => setTimeout(catchUp));
    return () => void (isWanted = false);
  }, [value]);
  return shown;
}

/** False in a component's first render and true just after, so that slow work never delays a screen. */
export const usePainted = () => useAfterPaint(true, false);

/** Enough `items` to fill a screen, and all of them just after. A new `subject` starts with the few again. */
export function useFirstFew(items, count, subject = true) {
  const isWhole = useAfterPaint(subject, null) === subject || items.length <= count;
  return useMemo(() => (isWhole ? items : items.slice(0, count)), [isWhole, items, count]);
}
