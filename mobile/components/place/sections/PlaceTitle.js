import { StyleSheet, View } from "react-native";
import { categoryLabel } from "../../../../core/content/categories.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { dotted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useTextScale } from "../../../styles/textSize";
import { Heading, Words } from "../../common/Words.js";
import { HoursLines } from "../elements/HoursLines.js";

/** A longer name, or a shorter one in large text, would push Directions off a small phone. */
const LONGEST_DISPLAY_NAME = 36;

export function PlaceTitle({ place }) {
  const content = useContent();
  const isLong = place.name.length * useTextScale() ** 2 > LONGEST_DISPLAY_NAME;
  return (
    <View style={styles.lines}>
      <Heading level={1} size={isLong ? "title" : "display"}>
        {place.name}
      </Heading>
      {place.formerNames.length > 0 && <Words tone="muted">Formerly {place.formerNames.join(", ")}</Words>}
      <Words>{dotted(categoryLabel(place.category), whereabouts(content, place))}</Words>
      <HoursLines place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
});
