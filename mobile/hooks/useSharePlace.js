import { shareText } from "../../core/places/shareText.js";
import { linkToPlace, offerToShare } from "../services/share.js";
import { useContent } from "./useContent.js";
import { useMessages } from "./useMessages.js";
import { useReachOut } from "./useReachOut.js";

/** Shares a place. A device with no share sheet offers the same words to copy. */
export function useSharePlace(place) {
  const content = useContent();
  const { ask } = useMessages();
  const { copy } = useReachOut();

  return async function share() {
    const text = shareText(content, place, linkToPlace(place.id));
    if (await offerToShare(text)) return;
    ask({
      title: "Share this place",
      text,
      choices: [{ label: "Copy", onPress: () => copy(text) }],
      closeLabel: "Close",
    });
  };
}
