import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../../styles/theme.js";
import { Chip } from "../../common/Chip.js";

/** The letters of the A to Z. Choosing one shows it alone, and choosing it again shows them all. */
export function LetterStrip({ letters, chosen, onChoose }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.strip}
    >
      {letters.map(letter => (
        <Chip
          key={letter}
          label={letter}
          spoken={`Starting with ${letter}`}
          chosen={letter === chosen}
          onPress={() => onChoose(letter === chosen ? null : letter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.l },
  strip: { gap: space.s, paddingHorizontal: space.l },
});
