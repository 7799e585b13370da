import { useLaunched } from "./useLaunch.js";
import { useMessages } from "./useMessages.js";

/** Asks first, then deletes every record, those set aside included. `onDeleted` lets screens forget what they hold. */
export function useDeleteMyData(onDeleted) {
  const { records } = useLaunched();
  const { ask, tell } = useMessages();

  async function erase() {
    if (!(await records.eraseAll())) {
      return tell("Some of your data could not be deleted.", { label: "Try again", onPress: erase });
    }
    onDeleted();
    return tell("Your data has been deleted");
  }

  return () =>
    ask({
      title: "Delete your data?",
      text: "Your favourites, visits, parking place, suggestions and recent results will go from this device. This cannot be undone.",
      choices: [{ label: "Delete everything", onPress: erase }],
    });
}
