import fc from "fast-check";
import { openState } from "../../../core/hours/openState.js";
import { readHours } from "../../../core/hours/readHours.js";
import { DAY, MINUTE } from "../../../core/time/campusClock.js";

const london = (holidays = []) => ({ timeZone: "Europe/London", holidays });

function stateOf(hours, time, content = london()) {
  const state = openState(content, readHours(hours), Date.parse(time));
  return state && [state.open, state.changesAt && `${new Date(state.changesAt).toISOString().slice(0, 16)}Z`];
}

test.each([
  ["opens on the minute", "Mon-Fri 08:30-17:00", "2027-01-06T08:30Z", [true, "2027-01-06T17:00Z"]],
  ["closes on the minute", "Mon-Fri 08:30-17:00", "2027-01-08T17:00Z", [false, "2027-01-11T08:30Z"]],
  ["is open in Sunday's night on Monday", "Sun 8pm-8am", "2027-01-11T03:00Z", [true, "2027-01-11T08:00Z"]],
  ["stays open across midnights", "Mon-Fri 24 hours", "2027-01-06T10:00Z", [true, "2027-01-09T00:00Z"]],
  ["has a short night in spring", "Daily 8pm-8am", "2027-03-27T21:00Z", [true, "2027-03-28T07:00Z"]],
  ["closes once in a repeated hour", "Daily 8pm-1.30am", "2027-10-31T01:15Z", [false, "2027-10-31T20:00Z"]],
  ["never closes", "24 hours", "2027-01-06T10:00Z", [true, null]],
  ["never opens", "Closed", "2027-01-06T10:00Z", [false, null]],
])("a place %s", (_, hours, time, state) => expect(stateOf(hours, time)).toEqual(state));

test("nothing is claimed without understood hours or a time zone", () => {
  expect(stateOf("Ask at reception", "2027-01-06T10:00Z")).toBeNull();
  expect(stateOf("24 hours", "2027-01-06T10:00Z", { timeZone: null, holidays: [] })).toBeNull();
});

test.each([
  ["Mon-Fri 9-5", "2027-01-11T10:00Z", null],
  ["Mon-Fri 9-5", "2027-01-09T10:00Z", [false, null]],
  ["Mon-Fri 9-5, closed bank holidays", "2027-01-09T10:00Z", [false, "2027-01-12T09:00Z"]],
  ["Mon-Fri 9-5, bank holidays 10-2", "2027-01-11T10:00Z", [true, "2027-01-11T14:00Z"]],
  ["Daily 00:00-24:00", "2027-01-11T10:00Z", [true, null]],
  ["24/7; PH off", "2027-01-09T10:00Z", [true, "2027-01-11T00:00Z"]],
  ["Daily 8pm-8am", "2027-01-10T22:00Z", [true, null]],
  ["Daily 8pm-8am", "2027-01-12T03:00Z", null],
  ["Daily 8pm-8am, closed holidays", "2027-01-11T03:00Z", null],
])("with a holiday on Monday 11 January, %j at %s is %j", (hours, time, state) => {
  expect(stateOf(hours, time, london(["2027-01-11"]))).toEqual(state);
});

describe("beside a reading of the clock, minute by minute", () => {
  const CLOCK_CHANGES = [
    ["Europe/London", "2027-03-28"],
    ["Europe/London", "2027-10-31"],
    ["America/New_York", "2027-03-14"],
    ["America/St_Johns", "2027-11-07"],
    ["Australia/Lord_Howe", "2027-04-04"],
    ["Asia/Kathmandu", "2027-01-01"],
  ];
  const isoDay = at => new Date(at).toISOString().slice(0, 10);

  /** What Intl shows at each minute, from two days before a clock change to two days after. */
  function minutesAround(timeZone, changeDay) {
    const clock = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" });
    return Array.from({ length: 4 * 1440 }, (_, index) => {
      const at = Date.parse(changeDay) - 2 * DAY + index * MINUTE;
      const [day, hour, minute] = clock.format(at).split(/[ :]/);
      const weekday = (new Date(day).getUTCDay() + 6) % 7;
      return { at, day, dayBefore: isoDay(Date.parse(day) - DAY), weekday, time: hour * 60 + Number(minute) };
    });
  }

  function isOpenAt({ day, dayBefore, weekday, time }, { week, holiday }, holidays) {
    const covers = (date, index, minutes) =>
      ((holidays.includes(date) && holiday) || week[index]).some(([from, to]) => from <= minutes && minutes < to);
    return covers(day, weekday, time) || covers(dayBefore, (weekday + 6) % 7, time + 1440);
  }

  // Clocks change between 01:00 and 03:00. A time in there is shown twice or never, so no reading is the right one.
  const anyTime = max =>
    fc
      .nat(max)
      .map(half => half * 30)
      .filter(time => time % 1440 < 60 || time % 1440 >= 180);
  const anySpans = fc.oneof(
    fc.constantFrom([], [[0, 1440]]),
    fc
      .array(fc.tuple(anyTime(47), anyTime(70)), { maxLength: 3 })
      .map(spans => spans.filter(([opens, closes]) => opens < closes).sort((a, b) => a[0] - b[0]))
      .filter(spans => spans.every(([opens], index) => index === 0 || spans[index - 1][1] < opens))
  );
  const anySchedule = fc.record({
    week: fc.array(anySpans, { minLength: 7, maxLength: 7 }).filter(week => week.flat(2).some(time => time % 1440)),
    holiday: fc.option(anySpans, { freq: 2 }),
  });

  test.each(CLOCK_CHANGES)("every claim holds in %s around %s", (timeZone, changeDay) => {
    const minutes = minutesAround(timeZone, changeDay);
    const anyHolidays = fc.subarray([...new Set(minutes.map(minute => minute.day))], { maxLength: 1 });
    const anyMoments = fc.array(fc.nat(minutes.length - 1), { minLength: 3, maxLength: 3 });

    function check(content, schedule, index) {
      const state = openState(content, schedule, minutes[index].at);
      if (!state) return expect([minutes[index].day, minutes[index].dayBefore]).toContain(content.holidays[0]);

      // Hours that say nothing of holidays may be kept on them or not, and the claim has to hold either way.
      for (const holiday of schedule.holiday ? [schedule.holiday] : [null, []]) {
        const reading = { ...schedule, holiday };
        const change = minutes.slice(index).find(minute => isOpenAt(minute, reading, content.holidays) !== state.open);
        expect(change).not.toBe(minutes[index]);
        if (state.changesAt === null && content.holidays.length) continue;
        if (change) expect(state.changesAt).toBe(change.at);
        else expect(state.changesAt ?? Infinity).toBeGreaterThan(minutes.at(-1).at);
      }
    }

    fc.assert(
      fc.property(anySchedule, anyHolidays, anyMoments, (schedule, holidays, moments) => {
        const content = { timeZone, holidays };
        moments.forEach(index => check(content, schedule, index));
      }),
      { seed: 4 }
    );
  });
});
