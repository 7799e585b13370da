import fc from "fast-check";
import { Origin } from "../../../publisher/campus/problems.js";
import { SETTINGS, TABLES } from "../../../publisher/tables/columns.js";
import { readField } from "../../../publisher/tables/fields.js";

const FIELDS = Object.assign({}, SETTINGS, ...Object.values(TABLES));

function read(column, text, more) {
  const origin = new Origin([], "table.csv");
  const value = readField(
    FIELDS[column],
    { text },
    { origin, column, settings: { timeZone: "Europe/London", ...more } }
  );
  return { value, said: origin.problems.map(problem => problem.message).join() };
}

test.each([
  ["floor", "0", "0"],
  ["floor", "04", "04"],
  ["floor", '="04"', "04"],
  ["floor", "'-1", "-1"],
  ["floor", "−1.0", "-1"],
  ["floor", "n/a", null],
  ["name", "'=Café", "=Café"],
  ["name", "'t Hoekje", "'t Hoekje"],
  ["name", "\u001B[31mEye\u200B\r\n Clinic\u0007", "Eye Clinic"],
  ["category", "Pharmacies", "pharmacy"],
  ["category", "Toilet", "toilets"],
  ["category", "Car Parks", "parking"],
  ["category", "A & E", "emergency"],
  ["mode", "Buses", "bus"],
  ["mode", "Metro", "train"],
  ["email", "Advice Team <advice@example.org>", "advice@example.org"],
  ["kind", "Fire exit", "fireExit"],
  ["wheelchair", "limited", "unknown"],
  ["phone", "\u202A+44 1632 960114\u202C", "+44 1632 960114"],
  ["phone", "'+441632960114", "+441632960114"],
  ["phone", "000", "000"],
  ["phone", "01632 960114\next. 22", "01632 960114 ext. 22"],
  ["phone", "614.555.0142", "614.555.0142"],
  ["lat", "52,2013", 52.2013],
  ["lat", "５２．２", 52.2],
  ["lng", "1.5° W", -1.5],
  ["walkMinutes", "5 min", 5],
  ["durationSec", "1:10", 70],
  ["durationSec", "00:01:10", 70],
  ["durationSec", "01:10:00", 70],
  ["durationSec", "00:02:00", 120],
  ["durationSec", "1.205E+03", 1205],
  ["keywords", "sight, eyes,", ["sight", "eyes"]],
  ["keywords", "ear, nose and throat; ENT", ["ear, nose and throat", "ENT"]],
  ["keywords", "tea|coffee | cake", ["tea", "coffee", "cake"]],
  ["keywords", `["children's", "ear, nose", 'ENT']`, ["children's", "ear, nose", "ENT"]],
  ["routes", "[1, X5]", ["1", "X5"]],
  ["placeIds", "[]", []],
  ["placeIds", "eye, cafe; 04|ed", ["eye", "cafe", "04", "ed"]],
  ["access", "Step-free|Hearing loop", ["Step-free", "Hearing loop"]],
  ["formerNames", "Ear, Nose and Throat", ["Ear, Nose and Throat"]],
  ["holidays", "2027-12-25|2027-12-26", ["2027-12-25", "2027-12-26"]],
  ["holidays", "2027-12-25, December 26, 2027; 27/12/2027", ["2027-12-25", "2027-12-26", "2027-12-27"]],
  ["sitePlanPoint1", "120, 80, 52.2,-1.5", { x: 120, y: 80, lat: 52.2, lng: -1.5 }],
  ["sitePlanPoint1", "120; 80; 52,2; -1,5", { x: 120, y: 80, lat: 52.2, lng: -1.5 }],
  ["startsAt", "2027-07-01", "2027-06-30T23:00:00.000Z"],
  ["startsAt", "Thursday, 1st July 2027 at 2.30pm", "2027-07-01T13:30:00.000Z"],
  ["startsAt", "Thu the 1st of July 2027, 12 noon", "2027-07-01T11:00:00.000Z"],
  ["startsAt", "7/14/27 12:05 AM", "2027-07-13T23:05:00.000Z"],
  ["startsAt", "01-Aug-27", "2027-07-31T23:00:00.000Z"],
  ["startsAt", "2027-07-01T09:30:15.5+0530", "2027-07-01T04:00:15.000Z"],
  ["endsAt", "2027-10-31", "2027-11-01T00:00:00.000Z"],
  ["endsAt", "2027-07-01T00:00:00Z", "2027-07-01T00:00:00.000Z"],
])("%s %j is read", (column, text, value) => expect(read(column, text)).toEqual({ value, said: "" }));

test.each([
  ["phone", "1632960114", "turned into a number"],
  ["phone", "4.41633E+11", "turned this into the number"],
  ["phone", "-961702", "turned into a number"],
  ["phone", "999.00", "turned into a number"],
  ["phone", "999 or 112", "cannot be dialled"],
  ["phone", "999\n112", "cannot be dialled"],
  ["email", "guide@example", "not an email address"],
  ["bookingUrl", "javascript:alert(1)", "starting with https://"],
  ["timeZone", "Europe/Lundon", 'Did you mean "Europe/London"?'],
  ["timeZone", "BST", "not a time zone"],
  ["category", "clinc", 'Did you mean "clinic"?'],
  ["category", "Emergency room for children", 'Did you mean "emergency"?'],
  ["category", "Farmacy", 'Did you mean "pharmacy"?'],
  ["category", "Clincs", 'Did you mean "clinic"?'],
  ["category", "Toliets", 'Did you mean "toilets"?'],
  ["category", "3", "Use one of"],
  ["email", "A <a@example.org>; B <b@example.org>", "Write one address"],
  ["active", "maybe", "Write yes or no"],
  ["id", "a;b", "cannot hold"],
  ["name", "CafÃ©", "garbled letters"],
  ["name", "#REF!", "shows the error"],
  ["name", "x".repeat(10001), "past the limit"],
  ["floor", "01-Feb", "turned this into the date"],
  ["floor", "01.02.2027", "turned this into the date"],
  ["hours", "07/24/27", "turned this into the date"],
  ["hours", "09-Dec", "turned this into the date"],
  ["lat", "52.201.340", "not a latitude"],
  ["lat", "151.2", "swapped"],
  ["durationSec", "1.000", "digits alone"],
  ["durationSec", "00:45:00", "digits alone"],
  ["startsAt", "Mon 14 March 2027", "is a Sunday"],
  ["sitePlanPoint1", "120,80,52,2,-1,5", "not a point"],
  ["startsAt", "03/04/2027", "could be 2027-04-03 or 2027-03-04"],
  ["startsAt", "2027-02-30", "not a date"],
  ["startsAt", "March 14-16", "not a date"],
  ["startsAt", "10-12/03", "not a date"],
  ["holidays", "Dec 25, 26", "not a date"],
  ["startsAt", "2027-03-14 25:00", "not a date"],
  ["startsAt", "2027-03-14 09:30 EST", "not a date"],
  ["startsAt", "46460", "count of days"],
])("%s %#: a doubtful value is refused", (column, text, words) => {
  expect(read(column, text)).toEqual({ value: undefined, said: expect.stringContaining(words) });
});

test.each(["Therapy", "Garden", "Training", "Workshop"])("%s is a category of the team's own, and no slip", text => {
  expect(read("category", text)).toEqual({ value: text.toLowerCase(), said: expect.stringContaining("plain icon") });
});

test("the setting dateOrder settles a date, and is never overruled", () => {
  expect(read("holidays", "03/04/2027", { dateOrder: "dmy" }).value).toEqual(["2027-04-03"]);
  expect(read("holidays", "03/04/2027", { dateOrder: "mdy" }).value).toEqual(["2027-03-04"]);
  expect(read("holidays", "03/14/2027", { dateOrder: "dmy" }).said).toContain("not a date in the dateOrder dmy");
});

test("with no dateOrder, a date in either order is read rightly or refused", () => {
  const anyDay = fc.date({ min: new Date("2001-01-01"), max: new Date("2040-01-01"), noInvalidDate: true });
  const style = fc.constantFrom("en-GB", "en-US", "de-DE", "sv-SE", "ja-JP");
  fc.assert(
    fc.property(anyDay, style, fc.constantFrom("short", "medium", "full"), (date, tag, dateStyle) => {
      const { value } = read("holidays", date.toLocaleDateString(tag, { timeZone: "UTC", dateStyle }));
      expect([undefined, date.toISOString().slice(0, 10)]).toContain(value?.join());
    }),
    { seed: 1, numRuns: 300 }
  );
});

test("an end at 00:00 is kept, with a warning that the day is left out", () => {
  expect(read("endsAt", "2027-03-14 00:00")).toEqual({
    value: "2027-03-14T00:00:00.000Z",
    said: expect.stringContaining("ends as 2027-03-14 begins"),
  });
});

test("ten bare digits are a whole phone number in North America", () => {
  expect(read("phone", "6145550142", { timeZone: "America/New_York" }).value).toBe("6145550142");
});

test("no text makes any reader crash", () => {
  const pieces = fc.constantFrom(..."0123456789-/.,:; +\ntz'\"".split(""), "2027", "mar", "pm", "constructor", "e9");
  fc.assert(
    fc.property(fc.string({ unit: pieces }), text => {
      const outcomes = Object.keys(FIELDS).map(column => read(column, text));
      expect(outcomes.filter(({ value, said }) => Number.isNaN(value) || (value === undefined && !said))).toEqual([]);
    }),
    { seed: 1 }
  );
});
