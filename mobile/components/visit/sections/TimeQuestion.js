import { StyleSheet, View } from "react-native";
import { timeText } from "../../../../core/words/measures.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { space } from "../../../styles/theme.js";
import { Chip, Wrap } from "../../common/Chip.js";
import { Field } from "../../common/Field.js";

/** Each part of the day, by the hour at which it ends. */
const PARTS_OF_DAY = [
  [5, "night"],
  [12, "morning"],
  [17, "afternoon"],
  [24, "evening"],
];
const partOfDay = minutes => PARTS_OF_DAY.find(([hour]) => minutes < hour * 60)[1];

/** A time is quicker to copy from a letter than to find on a wheel. What it can mean is read back, to choose from. */
export function TimeQuestion({ typed, meanings, minutes, onAnswer, ...field }) {
  const locale = useLocale();
  return (
    <View style={styles.question}>
      <Field
        label="Time"
        hint="As on your letter. For 10:30, you can type 1030."
        inputMode="decimal"
        returnKeyType="done"
        autoComplete="off"
        maxLength={12}
        value={typed}
        onChangeText={text => onAnswer({ typed: text, half: null })}
        {...field}
      />
      {meanings.length > 0 && (
        <Wrap role="radiogroup" aria-label="Time of day">
          {meanings.map((meaning, half) => (
            <Chip
              key={half}
              role="radio"
              label={`${timeText(meaning, locale)} ${partOfDay(meaning)}`}
              chosen={meaning === minutes}
              onPress={() => onAnswer({ half })}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.s },
});
