import { StyleSheet, View } from "react-native";
import { useSharePlace } from "../../../hooks/useSharePlace.js";
import { useTextScale } from "../../../styles/textSize";
import { colours, size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { BackButton } from "../../common/Page.js";
import { StarButton } from "../../common/StarButton.js";
import { Words } from "../../common/Words.js";

export const BAR_HEIGHT = size.target + 2 * space.m;

/** Back, Share and the star. They stay in reach: afloat on the photo, and then beside the place's name. */
export function PlaceBar({ place, onPhoto, named }) {
  const share = useSharePlace(place);
  const hasRoom = useTextScale() <= 1.15;
  return (
    <View style={[styles.bar, onPhoto ? styles.passive : styles.solid, named && styles.ruled]}>
      <View style={[styles.buttons, styles.passive]}>
        <BackButton raised={onPhoto} />
        <View aria-hidden style={styles.name}>
          {named && hasRoom && (
            <Words size="heading" numberOfLines={1}>
              {place.name}
            </Words>
          )}
        </View>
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
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.line },
  buttons: { flexDirection: "row", gap: space.s, width: "100%", maxWidth: size.readingWidth, padding: space.m },
  name: { flex: 1, justifyContent: "center", pointerEvents: "none" },
});
