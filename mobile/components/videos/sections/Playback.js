import { useIsFocused } from "@react-navigation/native";
import { VideoView } from "expo-video";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { recheckNetwork, useOnline } from "../../../hooks/useOnline.js";
import { useStream } from "../../../hooks/useStream.js";
import { colours, radius } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { Notice } from "../../common/Notice.js";
import { Picture } from "../../common/Picture.js";

function Stream({ video, onFailure }) {
  const player = useStream(video, onFailure);
  const name = `Video: ${video.title}`;
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      aria-label={name}
      accessibilityLabel={name}
      style={styles.fill}
    />
  );
}

/** The video, or its thumbnail and Retry when it cannot be streamed. Leaving the screen stops it. */
export function Playback({ video }) {
  const online = useOnline();
  const inSight = useIsFocused();
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const playable = online && !failed;

  function retry() {
    recheckNetwork();
    setFailed(false);
  }

  return (
    <>
      <View style={styles.screen}>
        {playable && inSight ? (
          <Stream video={video} onFailure={fail} />
        ) : (
          <Picture path={video.thumbnail} description={`Still from ${video.title}`} style={styles.fill} />
        )}
      </View>
      {!playable && (
        <>
          <Notice spoken icon="wifi-off" title="Videos need an internet connection" />
          <Button kind="main" icon="refresh" label="Retry" onPress={retry} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { aspectRatio: 16 / 9, overflow: "hidden", borderRadius: radius.card, backgroundColor: colours.ink },
  fill: { width: "100%", height: "100%" },
});
