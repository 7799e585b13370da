import { screen } from "@testing-library/react-native";
import { MINUTE } from "../../../core/time/campusClock.js";
import { launchApp, tap, timePasses } from "../../support/app.js";
import { otherApps } from "../../support/device/otherApps.js";
import { shareSheet } from "../../support/device/shareSheet.js";
import { riverside, withPlace } from "../../support/riverside.js";
import { closing } from "../../support/walks.js";

const button = name => screen.queryByRole("button", { name });
const openPlace = (id, changes = {}, { content = riverside(), ...options } = {}) =>
  launchApp({ link: `/place/${id}`, content: withPlace(content, id, changes), ...options });

test("a place shows all that the team says of it", async () => {
  await openPlace("eye", {
    formerNames: ["Ophthalmology"],
    howToBeSeen: "By referral.",
    beforeYouCome: "Bring your glasses.",
    access: ["step-free", "hearing loop"],
  });

  expect(screen.getByRole("heading", { name: "Eye Clinic" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo of Eye Clinic")).toBeOnTheScreen();
  [
    "Formerly Ophthalmology",
    "Clinic · Building 3, Outpatients · Floor 1",
    "Mon-Fri 08:30-17:00",
    "Eye tests and treatment.",
    "By referral.",
    "Bring your glasses.",
    "Step-free · Hearing loop",
    "01632 960114",
    "Appointments Line",
    "Car Park A to the Eye Clinic",
  ].forEach(words => expect(screen.getByText(words)).toBeOnTheScreen());
});

test("a bare place has no empty parts, offers the switchboard, and borrows its building's photo", async () => {
  const buildings = riverside().buildings.map(building => ({ ...building, photo: "images/eye.png" }));
  await openPlace("toilets", { staffOnly: true }, { content: riverside({ buildings }) });

  expect(screen.queryByText(/Open|Closed|Formerly|How to be seen|Access|Get in touch/)).toBeNull();
  expect(screen.getByText("Staff only")).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo of the building")).toBeOnTheScreen();
  await tap("Call the switchboard");
  expect(otherApps.opened).toEqual(["tel:01632960000"]);
});

test("a place whose only lift is closed is not simply called step-free", async () => {
  await openPlace("eye", { access: ["step-free"] }, { content: riverside({ alerts: [closing("b3-lift")] }) });
  expect(screen.getByText("No lift at the moment. Usually: Step-free")).toBeOnTheScreen();
});

test("open turns to closed while the page is on screen", async () => {
  await openPlace("eye", {}, { at: Date.parse("2027-01-08T16:58Z") });
  expect(screen.getByText("Open · closes 17:00")).toBeOnTheScreen();
  await timePasses(2 * MINUTE);
  expect(screen.getByText("Closed · opens Monday 08:30")).toBeOnTheScreen();
});

test("a phone that does not know the campus's time zone shows the hours, and claims nothing", async () => {
  await openPlace("eye", {}, { content: { ...riverside(), timeZone: "Europe/Newtown" } });
  expect(screen.getByText("Mon-Fri 08:30-17:00")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open|Closed)/)).toBeNull();
});

test("on a holiday the page says why it makes no claim", async () => {
  await openPlace("eye", {}, { content: riverside({ holidays: ["2027-01-06"] }) });
  expect(screen.getByText(/^Holiday today · usual hours may not apply$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Open/)).toBeNull();
});

test("a ward shows its visiting hours and rules, and is not called open", async () => {
  const { hours, schedule } = riverside().places.find(place => place.id === "ed");
  await openPlace("ward-4", { hours, schedule, visitingRules: "Two at a bedside." });
  expect(screen.getByText("Visiting hours · Daily 14:00-20:00")).toBeOnTheScreen();
  expect(screen.getByText("Two at a bedside.")).toBeOnTheScreen();
  expect(screen.queryByText(/Open|24 hours/)).toBeNull();
});

test("one tap calls, emails or opens the booking page", async () => {
  await openPlace("eye", { email: "eye@example.org", bookingUrl: "https://example.org/book" });
  await tap("Call");
  await tap("Email, eye@example.org");
  await tap(/^Book, change or cancel/, "link");
  expect(otherApps.opened).toEqual(["tel:01632960114", "mailto:eye@example.org", "https://example.org/book"]);
});

test("a booking link that is not https is not offered, and a number that cannot be dialled can be copied", async () => {
  await openPlace("eye", { phone: "01632 960114 ext. 22", bookingUrl: "http://example.org/book" });
  expect(screen.queryByText("Book, change or cancel")).toBeNull();

  otherApps.refuses = true;
  await tap("Phone, 01632 960114 ext. 22");
  await tap("Call 01632 960114");
  await tap("Copy number");
  expect(otherApps.clipboard).toBe("01632 960114 ext. 22");
});

test("Share sends words that are of use without the app, or offers them to copy", async () => {
  const message =
    "Eye Clinic\nBuilding 3, Outpatients · Floor 1\nRiverside Hospital\nPhone: 01632 960114\nexp://localhost:8081/--/place/eye";
  await openPlace("eye");
  await tap("Share");
  expect(shareSheet.messages).toEqual([message]);

  shareSheet.refuses = true;
  await tap("Share");
  await tap("Copy");
  expect(otherApps.clipboard).toBe(message);
});

test("the nearest starts, toilets and food are listed, each a tap from its line", async () => {
  await openPlace("eye");
  expect(button(/^Main Gate, Nearest entrance · \d min walk/)).toBeOnTheScreen();
  expect(button(/^Infirmary Road, Nearest stop · \d min walk, Bus · 42, X5/)).toBeOnTheScreen();
  expect(button("Toilets, Nearest toilets · this floor")).toBeOnTheScreen();
  expect(button(/^Café, Nearest food · \d min walk/)).toBeOnTheScreen();

  await tap(/^Car Park A, Nearest car park/);
  expect(await screen.findByRole("button", { name: /^From.*Car Park A/ })).toBeOnTheScreen();
});

test("an alert on the place opens from its page", async () => {
  await openPlace("bloods");
  await tap("Blood tests have moved");
  expect(await screen.findByText("Phlebotomy is now in Outpatients.")).toBeOnTheScreen();
});

test("a campus with no paths offers the map, and no directions", async () => {
  await openPlace("eye", {}, { content: riverside({ paths: [] }) });
  expect(button("Show on map")).toBeOnTheScreen();
  expect(button(/Directions|Nearest/)).toBeNull();
});

test("a link to a place that has gone says so", async () => {
  await openPlace("old-shop");
  expect(screen.getByRole("heading", { name: "No longer listed" })).toBeOnTheScreen();
  expect(button("Search the guide")).toBeOnTheScreen();
});
