import { nextVisit, withVisit } from "../../../core/visits/visits.js";
import { visitInstant, whenText } from "../../../core/visits/visitTime.js";
import { PLAIN_LOCALE } from "../../../core/words/measures.js";
import { riverside } from "../../support/riverside.js";

const atTen = { id: "ten", day: "2027-01-06", minutes: 600 };
const atEleven = { id: "eleven", day: "2027-01-06", minutes: 660 };
const nextWeek = { id: "next week", day: "2027-01-13", minutes: 540 };

test("visits are kept earliest first, and a changed one takes its own place", () => {
  const visits = [nextWeek, atEleven, atTen].reduce(withVisit, []);
  expect(visits).toEqual([atTen, atEleven, nextWeek]);
  const putBack = { ...atTen, minutes: 900 };
  expect(withVisit(visits, putBack)).toEqual([atEleven, putBack, nextWeek]);
});

test.each([
  ["2027-01-01T00:00Z", atTen],
  ["2027-01-06T10:30Z", atTen],
  ["2027-01-06T10:31Z", atEleven],
  ["2027-01-06T13:59Z", atEleven],
  ["2027-01-06T14:00Z", nextWeek],
  ["2027-01-14T00:00Z", null],
])("at %s the next visit is %j", (time, visit) => {
  expect(nextVisit(riverside(), [atTen, atEleven, nextWeek], Date.parse(time))).toBe(visit);
});

test("a visit is at the campus's time, or the phone's when the content gives no zone", () => {
  expect(visitInstant(riverside({ timeZone: "America/New_York" }), atTen)).toBe(Date.parse("2027-01-06T15:00Z"));
  expect(visitInstant(riverside({ timeZone: null }), atTen)).toBe(new Date(2027, 0, 6, 10).getTime());
});

test.each([
  ["2027-01-05", /^Yesterday, 10:00$/],
  ["2027-01-06", /^Today, 10:00$/],
  ["2027-01-07", /^Tomorrow, 10:00$/],
  ["2027-01-08", /^Friday,? 8 January, 10:00$/],
  ["2028-01-08", /^Saturday,? 8 January 2028, 10:00$/],
])("on 6 January 2027, %s reads as %s", (day, text) => {
  expect(whenText({ day, minutes: 600 }, "2027-01-06", PLAIN_LOCALE)).toMatch(text);
});
