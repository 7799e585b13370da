import { timeText } from "../../../../core/words/measures.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { Chip, Wrap } from "../../common/Chip.js";
import { Field } from "../../common/Field.js";

/** Each part of the day, by the hour at which it ends. */
const PARTS_OF_DAY = [
  [5, "at night"],
  [12, "in the morning"],
  [18, "in the afternoon"],
  [24, "in the evening"],
];
const partOfDay = minutes => PARTS_OF_DAY.find(([hour]) => minutes < hour * 60)[1];

/** A time is quicker to copy from a letter than to find on a wheel. What it can mean is read back, to choose from. */
export function TimeQuestion({ typed, meanings, minutes, onAnswer, ...field }) {
  const locale = useLocale();
  return (
    <>
      <Field
        label="Time"
        hint="As on your letter. For 10:30, you can type 1030."
        inputMode="decimal"
        returnKeyType="done"
        autoComplete="off"
        maxLength={12}
        selectTextOnFocus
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
    </>
  );
}
