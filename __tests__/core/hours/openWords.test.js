import { holidayCastsDoubt, openWords } from "../../../core/hours/openWords.js";
import { readHours } from "../../../core/hours/readHours.js";
import { PLAIN_LOCALE } from "../../../core/words/measures.js";
import { riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";

const placeWith = (hours, category = "clinic") => ({ category, schedule: readHours(hours) });

test.each([
  ["Mon-Fri 08:30-17:00", "Open", "closes 17:00", "Open"],
  ["24 hours", "Open", "24 hours", "Open"],
  ["Daily 7am-midnight", "Open", "closes at midnight", "Open"],
  ["Daily 6am-2am", "Open", "closes tomorrow 02:00", "Open"],
  ["Mon-Fri 24 hours", "Open", "closes Friday at midnight", "Open"],
  ["Weekdays 13:00-17:00", "Closed", "opens 13:00", "Opens 13:00"],
  ["Thu 9-5", "Closed", "opens tomorrow 09:00", "Closed"],
  ["Mon 08:30-12:00", "Closed", "opens Monday 08:30", "Closed"],
  ["Wed 08:00-09:30", "Closed", "opens 13 January, 08:00", "Closed"],
  ["Closed", "Closed", "", "Closed"],
])("on Wednesday at 10:00, %j is %s, %j", (hours, word, detail, brief) => {
  const words = openWords(riverside(), placeWith(hours), WEDNESDAY_MORNING, PLAIN_LOCALE);
  expect(words).toEqual({ open: word === "Open", word, detail, brief });
});

test("the time is the campus's, written the user's way", () => {
  const ohio = riverside({ timeZone: "America/New_York" });
  const words = openWords(ohio, placeWith("Mon-Fri 08:30-17:00"), WEDNESDAY_MORNING, { tag: "en-US", hour12: true });
  expect(words.detail).toMatch(/^opens 8:30\sAM$/);
});

test("a ward is never called open", () => {
  expect(openWords(riverside(), placeWith("24 hours", "ward"), WEDNESDAY_MORNING, PLAIN_LOCALE)).toBeNull();
});

test("a holiday is blamed only for hours that were understood and say nothing of it", () => {
  const content = riverside({ holidays: ["2027-01-06"] });
  const hours = ["Mon-Fri 9-5", "Mon-Fri 9-5, closed holidays", "24 hours", "Ask at the desk"];
  const inDoubt = hours.filter(each => holidayCastsDoubt(content, placeWith(each), WEDNESDAY_MORNING));
  expect(inDoubt).toEqual(["Mon-Fri 9-5"]);
});
