import { alertDates } from "../../../core/alerts/alertDates.js";
import { PLAIN_LOCALE } from "../../../core/words/measures.js";
import { riverside } from "../../support/riverside.js";

test.each([
  ["2027-07-12T07:00Z", null, "12 July 2027"],
  ["2027-07-11T23:00Z", "2027-07-12T23:00Z", "12 July 2027"],
  ["2027-07-11T23:00Z", "2027-07-14T23:00Z", "12 July 2027, until 14 July 2027"],
  ["2027-07-12T07:00Z", "2027-07-12T17:00Z", "12 July 2027, 08:00, until 18:00"],
  ["2027-07-12T07:00Z", "2027-07-12T23:00Z", "12 July 2027, 08:00, until midnight"],
  ["2027-07-11T23:00Z", "2027-07-13T11:00Z", "12 July 2027, until 13 July 2027, 12:00"],
])("an alert from %s to %s reads %j on the campus's clock", (startsAt, endsAt, text) => {
  expect(alertDates(riverside(), { startsAt, endsAt }, PLAIN_LOCALE)).toBe(text);
});
