import { StyleSheet, View } from "react-native";
import { ACCESS_WORDS, noWalkWords } from "../../../../core/routes/walkWords.js";
import { distanceText } from "../../../../core/words/measures.js";
import { withCommas } from "../../../../core/words/phrases.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useRecord } from "../../../hooks/useRecord.js";
import { colours, space } from "../../../styles/theme.js";
import { Chip } from "../../common/Chip.js";
import { Spoken } from "../../common/Spoken.js";
import { Words } from "../../common/Words.js";

const ACCESS_TONES = { stepFree: "good", avoidsKnownSteps: "muted", hasSteps: "alert" };

function Measures({ walk: { minutes, metres, access } }) {
  const locale = useLocale();
  const distance = metres > 0 ? distanceText(metres, locale) : null;
  return (
    <Spoken text={withCommas(`${minutes} min`, distance, ACCESS_WORDS[access])} style={styles.words}>
      <Words size="title">
        {`${minutes} min`}
        {distance && <Words size="lead" tone="muted">{` · ${distance}`}</Words>}
      </Words>
      <Words bold tone={ACCESS_TONES[access]}>
        {ACCESS_WORDS[access]}
      </Words>
    </Spoken>
  );
}

function Verdict({ text }) {
  return (
    <Spoken urgent text={text} style={styles.words}>
      <Words size="heading">{text}</Words>
    </Spoken>
  );
}

/** How long the walk is and what it can claim, or that there is none, beside the Avoid steps switch. */
export function WalkSummary({ walk, style }) {
  const [avoidSteps, changeAvoidSteps] = useRecord("avoidSteps");
  return (
    <View style={[styles.row, style]}>
      {!walk.found && <Verdict text={noWalkWords(walk).title} />}
      {walk.found && (walk.minutes > 0 ? <Measures walk={walk} /> : <Verdict text="No walk needed" />)}
      <Chip
        role="switch"
        label="Avoid steps"
        icon="wheelchair-accessibility"
        chosen={avoidSteps}
        onPress={() => changeAvoidSteps(on => !on)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", gap: space.s },
  words: { maxWidth: "100%" },
  toggle: { borderColor: colours.brand },
});
