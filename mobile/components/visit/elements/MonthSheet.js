import { useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { monthStart, weeksFrom } from "../../../../core/visits/months.js";
import { letterDayText } from "../../../../core/visits/visitTime.js";
import { dayText } from "../../../../core/words/measures.js";
import { withCommas } from "../../../../core/words/phrases.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useMeasured } from "../../../hooks/useMeasured.js";
import { useTextScale } from "../../../styles/textSize";
import { colours, radius, size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { Spoken } from "../../common/Spoken.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";

const [MONDAY, SUNDAY] = [0, 6];

/** Where seven days in a line would be too small to tap or to read, there are four, each with its weekday. */
const COLUMNS = { week: 7, folded: 4 };
const TWO_DIGITS = 28;

function Day({ day, today, chosen, folded, isWayIn, onChoose }) {
  const locale = useLocale();
  const isToday = day === today;
  const tone = chosen ? "onBrand" : "ink";
  return (
    <Tappable
      label={withCommas(letterDayText(day, today, locale), isToday && "today", chosen && "chosen")}
      // In a browser Tab stops at one day, and the arrows reach the others.
      tabIndex={Platform.select({ web: isWayIn ? 0 : -1 })}
      onPress={() => onChoose(day)}
      style={[styles.day, folded ? styles.folded : styles.inWeek, isToday && styles.today, chosen && styles.chosen]}
    >
      {folded && (
        <Words size="small" tone={tone} maxFontSizeMultiplier={2} centred>
          {dayText(day, locale, "shortWeekday")}
        </Words>
      )}
      <Words size="lead" tone={tone} bold={chosen || isToday || folded} maxFontSizeMultiplier={2} centred>
        {Number(day.slice(-2))}
      </Words>
    </Tappable>
  );
}

/** A month at a time, from today on. */
export function MonthSheet({ today, chosen, onChoose }) {
  const [month, setMonth] = useState(monthStart(chosen && chosen > today ? chosen : today));
  const locale = useLocale();
  const first = month > today ? month : today;
  const nextMonth = monthStart(first, 1);
  const weeks = weeksFrom(first, locale.units === "us" ? SUNDAY : MONDAY);
  const [room, measuring] = useMeasured();
  const leastDay = Math.max(size.target, TWO_DIGITS * useTextScale());
  const wholeWindow = useWindowDimensions();
  const folded = (room ?? wholeWindow).width < COLUMNS.week * leastDay;
  const isOffered = day => first <= day && day < nextMonth;
  const wayIn = chosen && isOffered(chosen) ? chosen : first;
  const title = dayText(first, locale, "month");

  return (
    <View {...measuring}>
      <View style={styles.line}>
        <IconButton
          label="Earlier month"
          icon="chevron-left"
          disabled={first === today}
          onPress={() => setMonth(monthStart(first, -1))}
        />
        <Spoken text={title} style={styles.month}>
          <Words size="heading" centred>
            {title}
          </Words>
        </Spoken>
        <IconButton label="Later month" icon="chevron-right" onPress={() => setMonth(nextMonth)} />
      </View>
      {!folded && (
        <View aria-hidden style={[styles.line, styles.letters]}>
          {weeks[0].map(day => (
            <Words key={day} size="small" tone="muted" bold centred style={styles.inWeek}>
              {dayText(day, locale, "weekdayLetter")}
            </Words>
          ))}
        </View>
      )}
      <View style={styles.days} dataSet={{ columns: folded ? COLUMNS.folded : COLUMNS.week }}>
        {weeks
          .flat()
          .map(day =>
            isOffered(day) ? (
              <Day key={day} chosen={day === chosen} isWayIn={day === wayIn} {...{ day, today, folded, onChoose }} />
            ) : (
              !folded && <View key={day} style={styles.inWeek} />
            )
          )}
      </View>
    </View>
  );
}

// Rounded down, or the last of a line might not fit.
const shareOf = columns => ({ width: `${Math.floor(9990 / columns) / 100}%` });

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  letters: { paddingVertical: space.xs },
  days: { flexDirection: "row", flexWrap: "wrap" },
  day: { borderRadius: radius.field },
  inWeek: shareOf(COLUMNS.week),
  folded: { ...shareOf(COLUMNS.folded), paddingVertical: space.xs },
  today: { borderWidth: 1.5, borderColor: colours.brand },
  chosen: { backgroundColor: colours.brand },
});
