import { readFileSync } from "node:fs";
import { activeAlerts } from "../../core/alerts/activeAlerts.js";
import { CATEGORIES, MODES } from "../../core/content/categories.js";
import { readPhone } from "../../core/content/links.js";
import { listedPlaces } from "../../core/content/lookup.js";
import { examine } from "../../publisher/campus/examine.js";
import { readCampus } from "../../publisher/campus/readCampus.js";

const NOW = Date.parse("2027-01-06T10:00Z");

let content, problems;
beforeAll(async () => {
  ({ content, problems } = await readCampus("sample-campus", { at: NOW, examine }));
});

const valuesOf = (items, field) => new Set(items.map(item => item[field]));
const everyGiven = field => [...content.places, ...content.contacts].map(item => item[field]).filter(Boolean);

test("the sample has no error and needs no advice", () => {
  expect(problems).toEqual([]);
});

test("it says that it is a sample, and leads to no real phone, inbox or site", () => {
  expect(content.sample).toBe(true);
  for (const phone of [content.switchboard, ...everyGiven("phone")]) expect(phone).toMatch(/^01632 960\d{3}\b/);
  for (const email of [content.suggestionEmail, ...everyGiven("email")]) expect(email).toMatch(/@example\.org$/);
  for (const link of everyGiven("bookingUrl")) expect(link).toMatch(/^https:\/\/example\.org\//);
});

test("it has every category, mode of transport, and kind of path and door", () => {
  const { building, ...placeCategories } = CATEGORIES;
  expect(listedPlaces(content).length).toBeGreaterThanOrEqual(80);
  expect(valuesOf(listedPlaces(content), "category")).toEqual(new Set(Object.keys(placeCategories)));
  expect(valuesOf(content.transport, "mode")).toEqual(new Set(Object.keys(MODES)));
  expect(valuesOf(content.paths, "kind")).toEqual(new Set(["footway", "road", "crossing", "corridor", "steps"]));
  expect(valuesOf(content.doors, "kind")).toEqual(new Set(["main", "public", "staff", "fireExit", "lift"]));
});

test("every field of a place is filled in somewhere, except the photo that its building supplies", () => {
  const isFilled = value => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  const unused = Object.keys(content.places[0]).filter(field => !content.places.some(place => isFilled(place[field])));
  expect(unused).toEqual(["photo"]);
});

test.each([
  ["a lunch break", place => place.schedule?.week[0].length === 2],
  ["hours that run past midnight", place => place.schedule?.week[0].some(([, closes]) => closes > 1440)],
  ["hours for holidays", place => place.schedule?.holiday],
  ["an extension", place => readPhone(place.phone)?.extension],
  ["its listing ended", place => !place.active],
  ["a namesake", place => content.places.filter(({ name }) => name === place.name).length === 2],
  ["a crowded spot", ({ lat, lng }) => content.places.filter(each => each.lat === lat && each.lng === lng).length > 10],
])("a place has %s", (_, hasIt) => {
  expect(content.places.some(hasIt)).toBe(true);
});

test("Emergency has two places that say whom they serve, and urgent lines", () => {
  expect(content.places.filter(place => place.category === "emergency" && place.serves)).toHaveLength(2);
  expect(content.contacts.filter(contact => contact.urgent).length).toBeGreaterThan(1);
});

test.each(["2026-10-01", "2060-01-01"])("every alert is active on %s", day => {
  expect(activeAlerts(content, Date.parse(day))).toHaveLength(3);
});

test("each of twelve buildings has a picture of its own", () => {
  expect([...valuesOf(content.buildings, "photo")].filter(Boolean)).toHaveLength(12);
});

test("three H.264 videos can start before they have loaded, and are as long as they say", () => {
  expect(content.videos).toHaveLength(3);
  for (const video of content.videos) {
    const bytes = readFileSync(`sample-campus/${video.streamPath}`);
    const index = bytes.subarray(0, bytes.indexOf("mdat"));
    expect(index.includes("avcC")).toBe(true);

    const header = index.indexOf("mvhd");
    const [ticksPerSecond, ticks] = [index.readUInt32BE(header + 16), index.readUInt32BE(header + 20)];
    expect(ticks / ticksPerSecond).toBeCloseTo(video.durationSec, 1);
  }
});
