import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { monthStart, weeksFrom } from "../../../../core/visits/months.js";
import { letterDayText } from "../../../../core/visits/visitTime.js";
import { dayText } from "../../../../core/words/measures.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useTextScale } from "../../../styles/textSize";
import { colours, radius, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { Spoken } from "../../common/Spoken.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";

const [MONDAY, SUNDAY] = [0, 6];

function Day({ day, today, chosen, onChoose }) {
  const name = letterDayText(day, today, useLocale());
  const size = useTextScale() > 1.5 ? "small" : "lead";
  const isToday = day === today;
  return (
    <Tappable
      label={[name, isToday && "today", chosen && "chosen"].filter(Boolean).join(", ")}
      onPress={() => onChoose(day)}
      style={[styles.cell, isToday && styles.today, chosen && styles.chosen]}
    >
      <Words size={size} tone={chosen ? "onBrand" : "ink"} bold={chosen || isToday} maxFontSizeMultiplier={2} centred>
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
  const title = dayText(first, locale, "month");

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          label="Earlier month"
          icon="chevron-left"
          disabled={first === today}
          onPress={() => setMonth(monthStart(first, -1))}
        />
        <Spoken text={title} style={styles.cell}>
          <Words size="heading" centred>
            {title}
          </Words>
        </Spoken>
        <IconButton label="Later month" icon="chevron-right" onPress={() => setMonth(nextMonth)} />
      </View>
      <View aria-hidden style={[styles.line, styles.letters]}>
        {weeks[0].map(day => (
          <Words key={day} size="small" tone="muted" bold centred style={styles.cell}>
            {dayText(day, locale, "weekdayLetter")}
          </Words>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.line}>
          {week.map(day =>
            first <= day && day < nextMonth ? (
              <Day key={day} day={day} today={today} chosen={day === chosen} onChoose={onChoose} />
            ) : (
              <View key={day} style={styles.cell} />
            )
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  letters: { paddingVertical: space.xs },
  cell: { flex: 1, minWidth: 0, borderRadius: radius.field },
  today: { borderWidth: 1.5, borderColor: colours.brand },
  chosen: { backgroundColor: colours.brand },
});
