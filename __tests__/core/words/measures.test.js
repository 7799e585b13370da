import { dayText, distanceText, durationText, PLAIN_LOCALE, timeText } from "../../../core/words/measures.js";

const american = { tag: "en-US", hour12: true, units: "us" };

test("times, days and distances follow the locale", () => {
  expect([timeText(510, PLAIN_LOCALE), timeText(1440, PLAIN_LOCALE)]).toEqual(["08:30", "00:00"]);
  expect(timeText(1020, american)).toMatch(/^5:00\sPM$/);
  expect([dayText("2027-03-14", PLAIN_LOCALE), dayText("2027-03-14", american)]).toEqual(["14 March", "March 14"]);
  expect([distanceText(243, PLAIN_LOCALE), distanceText(243, american)]).toEqual(["240 m", "800 ft"]);
});

test("a short walk is never rounded to nothing", () => {
  expect(distanceText(1, PLAIN_LOCALE)).toBe("5 m");
});

test("a duration leaves out what is zero", () => {
  expect([45, 60, 70].map(durationText)).toEqual(["45 s", "1 min", "1 min 10 s"]);
});

test.each(["de-DE", "zh-Hans-CN", "cy"])("a day is named in English on a device set to %s", tag => {
  expect(dayText("2027-01-11", { tag }, "weekday")).toBe("Monday");
});
