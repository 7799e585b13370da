import { useCallback, useLayoutEffect, useRef, useState } from "react";

/** A view's size, null until known, and the props that the view needs. A hidden view keeps the size that it had. */
export function useMeasured() {
  const ref = useRef(null);
  const [size, setSize] = useState(null);

  const note = useCallback(({ width, height }) => {
    const isSame = last => last && Math.abs(last.width - width) < 1 && Math.abs(last.height - height) < 1;
    if (width > 0 && height > 0) setSize(last => (isSame(last) ? last : { width, height }));
  }, []);

  // A phone answers this before the first paint, a frame sooner than onLayout.
  useLayoutEffect(() => {
    ref.current.measureInWindow((x, y, width, height) => note({ width, height }));
  }, [note]);

  return [size, { ref, onLayout: event => note(event.nativeEvent.layout) }];
}
