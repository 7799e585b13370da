import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useContent } from "../../../hooks/useContent.js";
import { colours, size, space } from "../../../styles/theme.js";
import { SearchPill } from "../../common/SearchPill.js";
import { Heading, Words } from "../../common/Words.js";

/** The campus's name, and the way into search. */
export function Masthead() {
  const { campusName, sample } = useContent();
  return (
    <LinearGradient colors={[colours.brand, colours.brandDeep]}>
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.column}>
        <Heading level={1} size="display" tone="onBrand">
          {campusName}
        </Heading>
        {sample && <Words tone="selected">A sample guide. This hospital is invented.</Words>}
        <SearchPill label="Find a clinic, ward or service" style={styles.search} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: size.readingWidth, alignSelf: "center", padding: space.l, paddingTop: space.xl },
  search: { marginTop: space.m },
});
