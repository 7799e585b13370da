import { rememberPlace } from "../../core/content/remembered.js";
import { useContent } from "./useContent.js";
import { useMessages } from "./useMessages.js";
import { useRecord } from "./useRecord.js";

/** Where the user parked, or null. Both changes can be undone, since each replaces something hard to remember. */
export function useParkedCar() {
  const content = useContent();
  const [car, change] = useRecord("parkedCar");
  const { tell } = useMessages();

  function replaceWith(next, text) {
    change(() => next);
    tell(text, car && { label: "Undo", onPress: () => change(() => car) });
  }

  return {
    car,
    parkAt: place =>
      replaceWith(
        { ...rememberPlace(content, place), parkedAt: new Date(Date.now()).toISOString() },
        "“Back to my car” is now on Home"
      ),
    forget: () => replaceWith(null, "Car park forgotten"),
  };
}
