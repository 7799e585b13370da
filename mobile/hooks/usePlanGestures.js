import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { looksAlike, panned, pointUnder, zoomed } from "../../core/map/camera.js";
import { useGlideTime } from "./useGlideTime.js";
import { useReducedMotion } from "./useReducedMotion.js";

const ZOOM_TIME = 250;
const SLOWEST_FLING = 150;
const FASTEST_FLING = 2400;

/** An unsteady hand rests on the screen. Were the double tap to give up sooner, the single one would cancel a pin's. */
const LONGEST_TAP = 1500;

/** A finger that stops before it lifts can still be reported at its last speed. */
const STILL_AFTER = 150;

/** A cubic ease starts at three times its mean speed, so a fling that coasts this far leaves at the finger's speed. */
const FLING_TIME = 600;
const COASTING_SECONDS = FLING_TIME / 3 / 1000;

function glide(live, to, duration, onRest) {
  "worklet";
  const easing = Easing.out(Easing.cubic);
  live.set(withTiming(to, { duration, easing }, arrived => arrived && scheduleOnRN(onRest, to)));
}

/**
 * Moves a `live` camera on the UI thread: by drags, pinches and double taps, and to each new `aim`. React hears nothing
 * until the plan is still, when `onRest` gets the camera. `onTap` gets the point of the sheet under a single tap.
 */
export function usePlanGestures({ aim, limits, onRest, onTap }) {
  const live = useSharedValue(aim);
  const touchedAt = useSharedValue(aim);
  const movedAt = useSharedValue(0);
  const pinched = useSharedValue(false);
  const glideTime = useGlideTime();
  const coasts = !useReducedMotion();

  useEffect(() => {
    if (glideTime.current > 0 && !looksAlike(live.get(), aim)) return glide(live, aim, glideTime.current, onRest);
    live.set(aim);
    onRest(aim);
  }, [aim, live, glideTime, onRest]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId("drag")
      .averageTouches(true)
      .minDistance(8)
      .onBegin(() => {
        cancelAnimation(live);
        pinched.set(false);
      })
      .onChange(({ changeX, changeY }) => {
        movedAt.set(Date.now());
        live.set(panned(live.get(), changeX, changeY, limits));
      })
      .onFinalize(({ velocityX, velocityY }, dragged) => {
        const flung = dragged && !pinched.get() && Date.now() - movedAt.get() < STILL_AFTER;
        const speed = flung && coasts ? Math.hypot(velocityX, velocityY) : 0;
        if (speed < SLOWEST_FLING) return scheduleOnRN(onRest, live.get());
        const seconds = COASTING_SECONDS * Math.min(1, FASTEST_FLING / speed);
        glide(live, panned(live.get(), velocityX * seconds, velocityY * seconds, limits), FLING_TIME, onRest);
      });

    const pinch = Gesture.Pinch()
      .withTestId("pinch")
      .onChange(({ scaleChange, focalX, focalY }) => {
        pinched.set(true);
        live.set(zoomed(live.get(), scaleChange, { x: focalX, y: focalY }, limits));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDuration(LONGEST_TAP)
      .maxDelay(250)
      .maxDistance(30)
      .onStart(({ x, y }) => glide(live, zoomed(live.get(), 2, { x, y }, limits), ZOOM_TIME, onRest));

    // A tap is only known to be single well after it lifts, and is dropped if the plan has moved since: a tablet's
    // does, when the tap was on a pin and opened a page beside it.
    const tap = Gesture.Tap()
      .withTestId("tap")
      .maxDuration(LONGEST_TAP)
      .onBegin(() => touchedAt.set(live.get()))
      .onStart(
        ({ x, y }) => looksAlike(touchedAt.get(), live.get()) && scheduleOnRN(onTap, pointUnder(live.get(), { x, y }))
      );

    return Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [live, touchedAt, movedAt, pinched, coasts, limits, onRest, onTap]);

  return { live, gesture };
}
