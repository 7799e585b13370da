import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { letterDayText } from "../../../../core/visits/visitTime.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useToday } from "../../../hooks/useVisits.js";
import { colours, radius, size, space } from "../../../styles/theme.js";
import { FieldError } from "../../common/Field.js";
import { Icon } from "../../common/Icon.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";
import { MonthSheet } from "../elements/MonthSheet.js";

/** On a narrower phone, seven days need the page's margins too. */
const WEEK_WITH_MARGINS = 7 * size.target + 2 * space.l;

/** A calendar that folds into the chosen day, written out as a letter would write it. */
export function DayQuestion({ day, error, onChoose }) {
  const [changing, setChanging] = useState(false);
  const today = useToday();
  const locale = useLocale();
  const narrow = useWindowDimensions().width < WEEK_WITH_MARGINS;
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
        <View role="group" aria-label="Day" style={[styles.box, narrow ? styles.edgeToEdge : styles.padded]}>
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
  words: { flex: 1 },
  padded: { padding: space.xs },
  edgeToEdge: { marginHorizontal: -space.l, borderLeftWidth: 0, borderRightWidth: 0, borderRadius: 0 },
});
