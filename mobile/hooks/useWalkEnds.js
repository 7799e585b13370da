import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { findSpot, pointSpot } from "../../core/content/spots.js";
import { useContent } from "./useContent.js";
import { useMyPosition } from "./useMyPosition.js";

const OTHER_END = { from: "to", to: "from" };

/**
 * The two ends of a walk, and the ways to change them. There is a `question` while an end is being chosen.
 * Ends live in the screen's link, but for the user's own position, which lives only here. It is held as first found,
 * so that the steps do not change under the reader's eyes or vanish indoors. A map that has found it hands it over as
 * `here`, which no link carries.
 */
export function useWalkEnds() {
  const content = useContent();
  const navigation = useNavigation();
  const refs = useRoute().params ?? {};
  const mine = useMyPosition();
  const [changing, setChanging] = useState(null);
  const [held, setHeld] = useState(refs.here && { end: "from", position: refs.here });
  const [locating, setLocating] = useState(null);

  const { locate } = mine;
  useEffect(() => {
    if (refs.here) locate();
  }, [refs.here, locate]);

  useEffect(() => {
    if (!locating || !mine.position) return;
    setHeld({ end: locating, position: mine.position });
    setLocating(null);
    setChanging(null);
    navigation.setParams({ [locating]: undefined });
  }, [locating, mine.position, navigation]);

  const ends = useMemo(() => {
    const spotAt = (end, ref) =>
      !ref && held?.end === end ? pointSpot(content, held.position, "My position") : findSpot(content, ref);
    return { from: spotAt("from", refs.from), to: spotAt("to", refs.to) };
  }, [content, refs.from, refs.to, held]);

  const asking = changing ?? ["from", "to"].find(end => !ends[end]) ?? null;

  function stopAsking() {
    if (locating) mine.stop();
    setLocating(null);
    setChanging(null);
  }

  function choose(spot) {
    if (held?.end === asking) mine.stop();
    navigation.setParams({ [asking]: spot.ref });
    stopAsking();
  }

  function chooseMyPosition() {
    locate();
    setLocating(asking);
  }

  function swap() {
    navigation.setParams({ from: refs.to, to: refs.from });
    setHeld(held && { ...held, end: OTHER_END[held.end] });
  }

  const question = asking && {
    end: asking,
    other: ends[OTHER_END[asking]],
    isGone: Boolean(refs[asking]) && !ends[asking],
    isLocating: Boolean(locating),
    choose,
    chooseMyPosition,
    cancel: changing && stopAsking,
  };
  return { ends, question, mine, change: setChanging, swap };
}
