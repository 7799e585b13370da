import fc from "fast-check";
import { addDays, weekdayOf } from "../../../core/time/campusClock.js";
import { monthStart, weeksFrom } from "../../../core/visits/months.js";
import { readTypedTime, typedTimeOf, visitErrors } from "../../../core/visits/visitForm.js";
import { PLAIN_LOCALE, timeText } from "../../../core/words/measures.js";
import { riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";

const shown = minutes => timeText(minutes, PLAIN_LOCALE);

test.each([
  ["1030", "10:30", ["10:30", "22:30"]],
  [" 10.30 ", "10:30", ["10:30", "22:30"]],
  ["930", "09:30", ["09:30", "21:30"]],
  ["2:30", "14:30", ["02:30", "14:30"]],
  ["2,30", "14:30", ["02:30", "14:30"]],
  ["06:45", "06:45", ["06:45", "18:45"]],
  ["11", "11:00", ["11:00", "23:00"]],
  ["1215", "12:15", ["00:15", "12:15"]],
  ["1430", "14:30", ["14:30"]],
  ["0015", "00:15", ["00:15"]],
  ["6.45 a.m.", "06:45", ["06:45"]],
  ["12 PM", "12:00", ["12:00"]],
])("a time typed as %j is %s, out of %j", (typed, likeliest, all) => {
  const { minutes, meanings } = readTypedTime(typed);
  expect([shown(minutes), meanings.map(shown)]).toEqual([likeliest, all]);
});

test.each(["645", "5", "04:30"])("%j is not guessed at", typed => {
  expect(readTypedTime(typed)).toEqual({ meanings: [expect.any(Number), expect.any(Number)], minutes: null });
});

test.each(["", "soon", "24:00", "1075", "10:3", "14am", "10300"])("%j is not a time", typed => {
  expect(readTypedTime(typed)).toEqual({ meanings: [], minutes: null });
});

test("every minute of the day comes back unchanged from the form", () => {
  const day = Array.from({ length: 1440 }, (_, minutes) => minutes);
  expect(day.map(typedTimeOf).map(({ typed, half }) => readTypedTime(typed, half).minutes)).toEqual(day);
});

test("a visit needs a day and a time, and someone already late can still plan it", () => {
  const wrong = (day, minutes) => Object.keys(visitErrors(riverside(), { day, minutes }, WEDNESDAY_MORNING));
  expect(wrong(null, null)).toEqual(["day", "time"]);
  expect(wrong("2027-01-07", 0)).toEqual([]);
  expect(wrong("2027-01-06", 9 * 60)).toEqual([]);
  expect(wrong("2027-01-06", 2 * 60)).toEqual(["time"]);
});

test("a month's weeks are whole, start on the chosen weekday, and hold the rest of the month", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.constantFrom(0, 6), (ahead, firstWeekday) => {
      const first = addDays("2027-01-01", ahead);
      const weeks = weeksFrom(first, firstWeekday);
      expect(weekdayOf(weeks[0][0])).toBe(firstWeekday);
      expect(weeks.flat()).toEqual(weeks.flat().map((_, step) => addDays(weeks[0][0], step)));
      expect(weeks[0]).toContain(first);
      expect(weeks.at(-1)).toContain(addDays(monthStart(first, 1), -1));
    }),
    { seed: 4 }
  );
});
