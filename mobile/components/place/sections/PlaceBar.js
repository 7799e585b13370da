import { StyleSheet, View } from "react-native";
import { useSharePlace } from "../../../hooks/useSharePlace.js";
import { colours, size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { BackButton } from "../../common/Page.js";
import { StarButton } from "../../common/StarButton.js";

export const BAR_HEIGHT = size.target + 2 * space.m;

/** Back, Share and the star. They stay in reach: afloat on the photo, and on a bar of their own once it has gone. */
export function PlaceBar({ place, onPhoto }) {
  const share = useSharePlace(place);
  return (
    <View style={[styles.bar, onPhoto ? styles.passive : styles.solid]}>
      <View style={[styles.buttons, styles.passive]}>
        <BackButton raised={onPhoto} style={styles.first} />
        <IconButton raised={onPhoto} label="Share" icon="share-variant-outline" onPress={share} />
        <StarButton raised={onPhoto} place={place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, alignItems: "center" },
  passive: { pointerEvents: "box-none" },
  solid: { backgroundColor: colours.page },
  buttons: { flexDirection: "row", gap: space.s, width: "100%", maxWidth: size.readingWidth, padding: space.m },
  first: { marginRight: "auto" },
});
