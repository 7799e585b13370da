import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { fixStatus, isSameFix, positionMessage } from "../../core/map/position.js";
import { distanceText } from "../../core/words/measures.js";
import { watchForeground } from "../services/foreground.js";
import { followPosition, openPermissions } from "../services/location";
import { useContent } from "./useContent.js";
import { useLocale } from "./useLocale.js";

const SLOW_AFTER = 10000;
const OFF = { request: null, stage: "off", fix: null };

/**
 * The user's position. Nothing is asked of the device until `locate`, and it stops when the screen is left or the app
 * goes behind. `status` is off, finding, slow, denied, unavailable, vague, far or found, and `message` says it in
 * words. Only when found is there a `position`: { lat, lng, accuracy }.
 */
export function useMyPosition() {
  const content = useContent();
  const locale = useLocale();
  const [{ request, stage, fix }, setState] = useState(OFF);
  const locate = useCallback(() => setState({ request: {}, stage: "finding", fix: null }), []);
  const stop = useCallback(() => setState(OFF), []);

  useFocusEffect(useCallback(() => stop, [stop]));

  useEffect(() => {
    if (!request) return undefined;
    const update = changesTo => setState(now => (now.request === request ? changesTo(now) : now));

    function onFix({ latitude: lat, longitude: lng, accuracy }) {
      const next = { lat, lng, accuracy };
      update(now => (now.fix && isSameFix(now.fix, next) ? now : { ...now, fix: next }));
    }

    // Android's own permission dialog sends the app behind, and the user may be slow to answer it. So neither the clock
    // nor the watch on the app starts before the device has.
    const started = followPosition(onFix, trouble => update(() => ({ ...OFF, stage: trouble }))).then(stopFollowing => {
      const timer = setTimeout(() => update(now => (now.fix ? now : { ...now, stage: "slow" })), SLOW_AFTER);
      return [stopFollowing, () => clearTimeout(timer), watchForeground(inFront => inFront || stop())];
    });
    return () => void started.then(endings => endings.forEach(end => end()));
  }, [request, stop]);

  const status = fix ? fixStatus(content, fix) : stage;
  const position = status === "found" ? fix : null;
  const message = positionMessage(content, status, position);
  const accuracyText = position && `Accurate to about ${distanceText(position.accuracy, locale)}`;
  return { status, position, message, accuracyText, locate, stop, openPermissions };
}
