/**
 * A PushChannel has `subscribe(handler)` and `unsubscribe()`; the handler receives { type: "content-updated", version }.
 * This one is fired by hand. A hospital with a push service of its own gives <App> a channel that wraps it.
 */
export function localPushChannel() {
  let subscriber = null;
  return {
    subscribe(handler) {
      subscriber = handler;
    },
    unsubscribe() {
      subscriber = null;
    },
    fire: event => subscriber?.(event),
  };
}
