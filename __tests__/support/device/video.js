import { useState } from "react";
import { View } from "react-native";

/** The video players that the app has made, oldest first. `report` is how one tells the app its status. */
export const video = {
  reset: () => Object.assign(video, { players: [] }),
};

function newPlayer(source) {
  const listeners = new Set();
  return {
    source,
    status: "loading",
    playing: false,
    play() {
      this.playing = true;
    },
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    report(status) {
      this.status = status;
      listeners.forEach(listener => listener({ status }));
    },
  };
}

export function useVideoPlayer(source) {
  return useState(() => {
    const player = newPlayer(source);
    video.players.push(player);
    return player;
  })[0];
}

export const VideoView = ({ player, ...props }) => <View {...props} />;
