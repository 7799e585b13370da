import { changesBetween, everythingIn } from "../../../publisher/host/changes.js";
import { pointAt, riverside, withPlace } from "../../support/riverside.js";

const before = riverside();
const asLines = changes => changes.map(({ kind, text }) => `${kind} ${text}`);
const told = after => asLines(changesBetween(before, after));

test.each([
  ["eye", { name: "Eye Centre" }, 'Renamed place "Eye Clinic" (eye) to "Eye Centre"'],
  [
    "eye",
    { buildingId: "b1", floor: "2" },
    'Moved place "Eye Clinic" (eye) from Building 3, Outpatients · Floor 1 to Building 1, Main Building · Floor 2',
  ],
  ["car-park-a", pointAt(70, 100), 'Moved place "Car Park A" (car-park-a) by 50 m on the map'],
  ["eye", { hours: "By appointment", schedule: null, phone: null }, 'Changed place "Eye Clinic" (eye): hours, phone'],
  ["cafe", { active: false }, 'Removed place "Café" (cafe)'],
  ["old-shop", { active: true }, 'Added place "Old Shop" (old-shop)'],
  ["old-shop", { floor: "2" }, "Changed only inactive places"],
])("%s with %j", (id, fields, line) => {
  expect(told(withPlace(before, id, fields))).toEqual([line]);
});

test("a new emergency number is spelt out", () => {
  expect(told(riverside({ emergencyNumber: "99" }))).toEqual(['Changed emergencyNumber from "999" to "99"']);
});

test("a new order is a change, and a new version number is not", () => {
  expect(told(riverside({ version: 9, contacts: before.contacts.toReversed() }))).toEqual([
    "Changed the order of the contacts",
  ]);
});

test("no single value that users can see changes without a word", () => {
  const listed = riverside({ places: before.places.filter(place => place.active) });
  function* withOneValueChanged(value) {
    if (value === null) return;
    if (typeof value !== "object") return yield typeof value === "boolean" ? !value : value + 1;
    for (const key of Object.keys(value).filter(name => !["version", "publishedAt"].includes(name))) {
      for (const changed of withOneValueChanged(value[key])) {
        yield Array.isArray(value) ? value.with(key, changed) : { ...value, [key]: changed };
      }
    }
  }
  const variants = [...withOneValueChanged(listed)];
  expect(variants.length).toBeGreaterThan(300);
  expect(variants.filter(after => changesBetween(listed, after).length === 0)).toEqual([]);
});

test("a first version is counted, not listed", () => {
  expect(asLines(everythingIn(before))).toEqual(expect.arrayContaining(["Added 8 places", "Added 1 stop"]));
});
