import fc from "fast-check";
import { readHours } from "../../../core/hours/readHours.js";
import { riverside, withPlace } from "../../support/riverside.js";

const DAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const clock = minutes => `${Math.floor(minutes / 60)}${minutes % 60 ? `:${minutes % 60}` : ""}`;
const spansText = spans => spans.map(span => span.map(clock).join("-")).join(",") || "shut";

/** A schedule on one line, like days together: "MoTu 9-17 | Sa 9-12:30 | PH shut". A night runs past 24. */
function summary({ week, holiday }) {
  const texts = week.map(spansText);
  const open = [...new Set(texts)].filter(text => text !== "shut");
  const days = open.map(text => `${DAYS.filter((_, day) => texts[day] === text).join("")} ${text}`);
  return [...days, ...(holiday ? [`PH ${spansText(holiday)}`] : [])]
    .join(" | ")
    .replace(DAYS.join(""), "daily")
    .replace("MoTuWeThFr ", "weekdays ");
}

const UNDERSTOOD = {
  "weekdays 8:30-17": [
    "Mon-Fri 08:30-17:00",
    "Mon-Fri 8.30am-5pm",
    "Monday to Friday, 8:30 a.m. to 5 p.m.",
    "MON – FRI: 8.30 AM — 5.00 PM",
    "Mon.-Fri. 0830-1700 hrs",
    "M-F 8:30a-5p",
    "Open weekdays from 8.30am until 5pm.",
    "8.30am - 5pm, Monday through Friday",
    "8:30-5 (weekdays only)",
    "Weekdays (Mon-Fri) 8h30-17h",
    "Mon, Tues, Weds, Thurs and Fri 8.30-5pm",
    "Mon\u00a0-\u00a0Fri 8:30\u202fAM–5:00\u202fPM",
  ],
  "weekdays 9-12,13-17": [
    "Weekdays 9-12, 13-17",
    "Mon-Fri 9am-noon and 1-5pm",
    "Mon-Fri 9am-5pm (closed for lunch 12-1)",
    "Mon-Fri 9am-5pm, closed midday to 1pm for lunch",
    "Mon-Fri 09:00-12:00; Mon-Fri 13:00-17:00",
    "Mo-Fr 09:00-12:00,13:00-17:00",
  ],
  "weekdays 9-17 | Sa 9-12": [
    "Mon-Fri 9am-5pm, Sat 9am-12 noon, closed Sunday",
    "Mon-Fri 9-5\r\nSat 9-12\r\nSun closed",
    "9am-5pm Mon-Fri, 9am-12pm Sat",
    "Monday - Friday - 9am - 5pm, Saturday - 9am - noon, Sunday - Closed",
    "Mon-Fri 9-5, closed Sun, open Sat 9-12",
    "Mon-Sat 9am-5pm, Saturdays 9am-12pm",
    "Mo-Sa 09:00-17:00; Sa 09:00-12:00; Su off",
  ],
  "daily 0-24 | PH 0-24": ["24 hours", "Open 24 hrs", "24/7", "Always open", "24 hours a day, 365 days a year"],
  "daily 0-24": ["24 hours a day, 7 days a week", "Mo-Su 00:00-24:00", "Daily 00:00-23:59", "Every day 12am-12am"],
  "MoFrSaSu 20-32": ["Fri-Mon 8pm-8am", "Fr-Mo 20:00-08:00", "Friday to Monday 20:00-8:00"],
  "daily 6-26": ["Daily 6am-2am", "Mo-Su 06:00-02:00"],
  "daily 7-24 | PH 7-24": ["Daily 7am-midnight, including bank holidays", "Mo-Su,PH 07:00-00:00"],
  "daily 14-16,19-20": ["Daily 2-4pm, 7-8pm", "Daily 2-4 & 7-8"],
  "MoWeFr 18-20": ["Mon/Wed/Fri 6-8pm", "Mo,We,Fr 18:00-20:00"],
  "MoTuWeThFrSa 10-16": ["Daily except Sunday 10-4", "Daily 10am-4pm (not Sundays)", "Daily 10-4, closed on Sundays"],
  "weekdays 9-17 | PH shut": [
    "Mon-Fri 9am-5pm (excluding bank holidays)",
    "Mon-Fri 9-5. Closed weekends and public holidays.",
    "Mo-Fr 09:00-17:00; PH off",
  ],
  "SaSu 10-14 | PH 10-14": ["Weekends & bank holidays 10am-2pm", "Sa,Su,PH 10:00-14:00"],
  "weekdays 9-17": ["Mon-Fri 9-5 including bank holidays"],
  "MoTuThFr 8-12 | We 14-18": ["Mo-Fr 08:00-12:00; We 14:00-18:00"],
  "MoTuThFr 8-12 | We 8-12,14-18": ["Mo-Fr 08:00-12:00, We 14:00-18:00"],
  "daily 0-24 | PH shut": ["24/7; PH off", "24 hours, closed bank holidays"],
  "PH shut": ["Closed", "off"],
};

test.each(Object.entries(UNDERSTOOD).flatMap(([meaning, texts]) => texts.map(text => [text, meaning])))(
  "%j means %s",
  (text, meaning) => expect(summary(readHours(text))).toBe(meaning)
);

const REFUSED = {
  "has words left over": [
    "Mon-Fri 9-5, except first Tuesday",
    "Mon-Fri 9am-5pm by appointment",
    "Alternate Tuesdays 9-12",
    "Closed until Monday",
    "Daily 9-5, closed from Monday",
    "Mon-Fri 9-5, closed for lunch on Wed",
    "Mon-Fri 9-5, closed Sun, open Sat",
    "Apr-Sep Mo-Fr 09:00-17:00",
    "Mo[1] 09:00-12:00",
    "Mo-Fr 09:00-17:00+; SH off",
    "Mo-Fr 09:00-17:00+",
  ],
  "is not whole": ["", " ", "Mon-Fri", "9am-5pm", "08:00-20:00", "Mon-Fri from 9am", "Closed Sunday", "PH 10:00-14:00"],
  "has times with two meanings": [
    "Daily 7-9",
    "Daily 8-10pm",
    "Daily 9am-11",
    "Daily 8pm-8",
    "Mon 09:00-12:00, 2:00-4:00",
  ],
  "has days with two meanings": [
    "Open daily, Monday to Friday, 9am-5pm",
    "Sat and bank holiday Mondays 10-2",
    "Mon-Fri 9am-12pm, Wed 2pm-4pm",
    "9am-5pm Mon-Fri, Sat 9am-12pm, 2pm-4pm Sun",
    "Mon-Fri 9am-5pm, Sat 9am-4pm, closed 1pm-2pm",
    "Mon-Fri 8pm-8am, closed Saturday",
    "Mon-Mon 9-5",
  ],
  "looks like a slip": [
    "Mon-Fri 08:30-05:00",
    "Mon-Fri 9am-5am",
    "Mon-Fri 9pm-5pm",
    "Mon-Fri 09:00-25:00",
    "Mon-Fri 9.75am-5pm",
    "Mon 9-5, Mon closed",
    "Mo-Fr 08:00-12:00; Mo-Fr 13:00-17:00",
  ],
};

test.each(Object.entries(REFUSED).flatMap(([why, texts]) => texts.map(text => [text, why])))(
  "%j is not read, since it %s",
  text => expect(readHours(text)).toBeNull()
);

test("hours are read up to 500 characters", () => {
  expect(readHours("Mon 9-5".padEnd(500))).not.toBeNull();
  expect(readHours("Mon 9-5".padEnd(501))).toBeNull();
});

const NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
const twoDigits = number => String(number).padStart(2, "0");
const TIME_STYLES = [
  (hour, minute) => `${twoDigits(hour)}:${twoDigits(minute)}`,
  (hour, minute) => `${twoDigits(hour)}${twoDigits(minute)}`,
  (hour, minute) => `${hour % 12 || 12}${minute ? `.${twoDigits(minute)}` : ""}${hour % 24 < 12 ? "am" : "pm"}`,
  (hour, minute) => `${hour % 12 || 12}:${twoDigits(minute)} ${hour % 24 < 12 ? "A.M." : "P.M."}`,
];

test("any week, written in any clear style, reads back as itself", () => {
  const anyDay = fc.uniqueArray(fc.nat(96), { maxLength: 4 }).map(quarters => {
    const times = quarters.map(quarter => quarter * 15).sort((a, b) => a - b);
    return [times.slice(0, 2), times.slice(2)].filter(span => span.length === 2);
  });
  const anyStyle = fc.record({
    time: fc.constantFrom(...TIME_STYLES),
    letters: fc.constantFrom(2, 3, 9),
    to: fc.constantFrom("-", " – ", " to ", " until "),
    and: fc.constantFrom(",", " and ", " & "),
    stop: fc.constantFrom("; ", "\n", " | "),
    daysFirst: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(anyDay, { minLength: 7, maxLength: 7 }), anyStyle, (week, style) => {
      const time = minutes => style.time(Math.floor(minutes / 60), minutes % 60);
      const lines = week.map((spans, day) => {
        const times = spans.map(span => span.map(time).join(style.to)).join(style.and) || "closed";
        const name = NAMES[day].slice(0, style.letters);
        return style.daysFirst ? `${name} ${times}` : `${times} ${name}`;
      });
      expect(readHours(lines.join(style.stop))).toEqual({ week, holiday: null });
    }),
    { seed: 4, numRuns: 300 }
  );
});

test("any jumble of hours' words is refused, or read as a schedule that the app accepts", () => {
  const pieces = "Mon|Fri-Tue|daily|PH|9-5|8pm-8am|12-1|00:00-24:00|7|-|,|;|closed|except|including|24 hours";
  const content = riverside();
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces.split("|")), { maxLength: 7 }), words => {
      const schedule = readHours(words.join(" "));
      fc.pre(schedule !== null);
      expect(riverside(withPlace(content, "eye", { schedule })).places[0].schedule).toEqual(schedule);
    }),
    { seed: 4 }
  );
});
