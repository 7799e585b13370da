import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import { targetOf } from "../../../../core/map/inView.js";
import { MarkFace } from "../elements/MarkFace.js";

const BY_ITS_MIDDLE = { x: 0.5, y: 0.5 };
const DRAWN_WITHIN = 300;

/** One mark on the street map. Google's map keeps photographing it, which is slow, until told that it is drawn. */
export function StreetMark({ mark, coordinate, zIndex, onOpen }) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), DRAWN_WITHIN);
    return () => clearTimeout(timer);
  }, []);

  // A mark is a bitmap, and a screen reader has only its title. A tap would show that in a bubble.
  const marker = useRef(null);
  function open() {
    marker.current.hideCallout();
    onOpen(mark.key);
  }

  const { minX, minY, maxX, maxY } = targetOf(mark);
  return (
    <Marker
      ref={marker}
      title={mark.label}
      coordinate={coordinate}
      anchor={BY_ITS_MIDDLE}
      zIndex={zIndex}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={open}
    >
      <View collapsable={false} style={[styles.target, { width: maxX - minX, height: maxY - minY }]}>
        <MarkFace mark={mark} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
});
