import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { letterDayText } from "../../../../core/visits/visitTime.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToday } from "../../../hooks/useVisits.js";
import { colours, radius, space } from "../../../styles/theme.js";
import { FieldError } from "../../common/Field.js";
import { Icon } from "../../common/Icon.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";
import { MonthSheet } from "../elements/MonthSheet.js";

/** A calendar that folds into the chosen day, written out as a letter would write it. */
export function DayQuestion({ day, error, onChoose }) {
  const [changing, setChanging] = useState(false);
  const today = useToday();
  const locale = useLocale();
  const answer = day && !changing ? letterDayText(day, today, locale) : null;

  function choose(chosen) {
    setChanging(false);
    onChoose(chosen);
  }

  return (
    <View style={styles.question}>
      <Words bold>Day</Words>
      {answer ? (
        <Tappable
          label={`${answer}. Change the day`}
          onPress={() => setChanging(true)}
          style={[styles.box, styles.answer]}
        >
          <Words size="lead" style={styles.words}>
            {answer}
          </Words>
          <Icon name="calendar-edit" />
        </Tappable>
      ) : (
        <View role="group" aria-label="Day" style={[styles.box, styles.wide]}>
          <MonthSheet today={today} chosen={day} onChoose={choose} />
        </View>
      )}
      <FieldError text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.xs },
  box: { borderRadius: radius.field, borderWidth: 1.5, borderColor: colours.fieldLine, backgroundColor: colours.card },
  answer: { flexDirection: "row", alignItems: "center", gap: space.s, padding: space.m },
  // So that a week fits a phone that is 360 wide.
  wide: { marginHorizontal: -space.s },
  words: { flex: 1 },
});
