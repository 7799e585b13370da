import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useContent } from "../../../hooks/useContent.js";
import { useRoom } from "../../../hooks/useRoom.js";
import { colours, size, space } from "../../../styles/theme.js";
import { SearchPill } from "../../common/SearchPill.js";
import { Heading, Words } from "../../common/Words.js";

/** The campus's name, and the way into search. */
export function Masthead() {
  const { campusName, sample } = useContent();
  // In large text, the longer prompt would push Emergency out of sight.
  const prompt = useRoom().tight ? "Find a place" : "Find a clinic, ward or service";
  return (
    <LinearGradient colors={[colours.brand, colours.brandDeep]}>
      <View style={styles.column}>
        <Heading level={1} size="display" tone="onBrand">
          {campusName}
        </Heading>
        {sample && <Words tone="selected">A sample guide. This hospital is invented.</Words>}
        <SearchPill label={prompt} style={styles.search} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: size.readingWidth, alignSelf: "center", padding: space.l, paddingTop: space.xl },
  search: { marginTop: space.m },
});
