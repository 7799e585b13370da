import fc from "fast-check";
import { addDays, clockAt, instantOf, isTimeZone, MINUTE, weekdayOf } from "../../../core/time/campusClock.js";

const ZONES = ["Europe/London", "America/New_York", "Australia/Lord_Howe", "Asia/Kathmandu", "America/St_Johns"];
const anyMinute = fc
  .integer({ min: Date.parse("2026-01-01") / MINUTE, max: Date.parse("2030-01-01") / MINUTE })
  .map(minute => minute * MINUTE);

test("the campus clock shows what Intl shows, and leads back to an instant that shows the same", () => {
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), anyMinute, (timeZone, at) => {
      const [day, hour, minute] = new Date(at).toLocaleString("sv-SE", { timeZone }).split(/[ :]/);
      const clock = clockAt(at, timeZone);
      expect(clock).toEqual({ day, minutes: hour * 60 + Number(minute) });
      expect(clockAt(instantOf(clock, timeZone), timeZone)).toEqual(clock);
    }),
    { seed: 1 }
  );
});

test.each([
  ["a skipped time", "2027-03-28", 90, "2027-03-28T01:30Z"],
  ["a repeated time", "2027-10-31", 90, "2027-10-31T00:30Z"],
  ["a night that runs past a clock change", "2027-03-27", 1440 + 480, "2027-03-28T07:00Z"],
])("%s has one instant", (_, day, minutes, instant) => {
  expect(instantOf({ day, minutes }, "Europe/London")).toBe(Date.parse(instant));
});

test("days are counted across months, and weeks start on Monday", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(["2027-01-04", "2027-01-10"].map(weekdayOf)).toEqual([0, 6]);
});

test("a mistyped zone is not a zone", () => {
  expect(["Europe/London", "Europe/Lundon"].map(isTimeZone)).toEqual([true, false]);
});
