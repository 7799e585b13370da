import { useVideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { hostAddress } from "../api/hostAddress.js";

/** iOS reports a stalled stream as still loading, for ever. */
const LONGEST_WAIT = 15000;

/** Streams a video from the content host, and calls `onFailure` when it cannot. */
export function useStream(video, onFailure) {
  const player = useVideoPlayer(hostAddress(video.streamPath));
  const [status, setStatus] = useState("loading");

  useEffect(() => {
    let started = false;
    const subscription = player.addListener("statusChange", event => {
      setStatus(event.status);
      if (started || event.status !== "readyToPlay") return;
      started = true;
      player.play();
    });
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (status === "error") onFailure();
    if (status !== "loading") return undefined;
    const timer = setTimeout(onFailure, LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [status, onFailure]);

  return player;
}
