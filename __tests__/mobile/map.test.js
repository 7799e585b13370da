import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { colours } from "../../mobile/styles/theme.js";
import { launchApp, onDevice, TAB, tap, timePasses } from "../support/app.js";
import { location } from "../support/device/location.js";
import { maps } from "../support/device/maps.js";
import { network } from "../support/device/network.js";
import { shell } from "../support/device/shell.js";
import { keepFavourites } from "../support/favourites.js";
import { pointAt, riverside } from "../support/riverside.js";

const button = name => screen.queryByRole("button", { name });
const heading = name => screen.findByRole("heading", { name });
const streetMap = () => screen.queryByLabelText("Street map of Riverside Hospital");
const planPicture = () => screen.queryByLabelText("Site plan of Riverside Hospital");
const litBuildings = () =>
  riverside()
    .buildings.filter((_, index) => screen.getAllByTestId("polygon")[index].props.fillColor === colours.selected)
    .map(building => building.name);

async function openMap(surface, options) {
  maps.setBuild({ googleKey: true });
  network.setOnline(surface === "street map");
  await launchApp({ link: "/map", ...options });
}

describe.each(["street map", "site plan"])("on the %s", surface => {
  test("a pin opens its place, and a number its building's directory", async () => {
    await openMap(surface);
    await tap(/^Car Park A/);
    await heading("Car Park A");
    expect(maps.bubble).toBeNull();
    await tap("Back");

    await tap("Building 3, Outpatients");
    const titles = screen.getAllByRole("heading").map(each => each.props.children.replace(/\s/g, " "));
    expect(titles).toEqual(["Building 3, Outpatients", "Ground floor", "Floor 1"]);
    await tap(/^Eye Clinic/);
    await screen.findByText("Eye tests and treatment.");
  });

  test("each of twenty places at one spot is two taps away, at any zoom", async () => {
    const [eye] = riverside().places;
    const places = Array.from({ length: 20 }, (_, n) => ({ ...eye, id: `c${n}`, name: `Clinic ${n + 1}` }));
    await openMap(surface, { content: riverside({ places }) });
    for (const control of ["Zoom in", "Zoom out", "Zoom out", "Whole campus"]) await tap(control);

    await tap("20 places in Building 3, Outpatients");
    expect(screen.getAllByRole("button", { name: /^Clinic \d+/ })).toHaveLength(20);
    await tap(/^Clinic 20/);
    await heading("Clinic 20");
  });

  test("Show on map shows a place whatever chip is on, until its card is closed", async () => {
    await openMap(surface);
    await tap("Food", "checkbox");
    expect([button(/^Café/), button(/^Car Park A/)]).toEqual([expect.anything(), null]);

    await onDevice(() => shell.followLink("/place/eye"));
    await tap("Show on map");
    await heading("Eye Clinic");
    expect(button(/^Eye Clinic/)).toBeOnTheScreen();

    await tap("Close Eye Clinic");
    expect(button(/^Eye Clinic/)).toBeNull();
  });

  test("favourites are marked, and have a chip", async () => {
    keepFavourites("ward-4");
    await openMap(surface);
    await tap("Favourites", "checkbox");
    expect([button(/^Ward 4 · Favourite/), button(/^Car Park A/)]).toEqual([expect.anything(), null]);
  });

  test("a closure appears at its time, and says why", async () => {
    const works = { id: "w", title: "New doors", body: "Use the link.", startsAt: "2027-01-06T10:30:00Z" };
    await openMap(surface, { content: riverside({ alerts: [{ ...works, closes: ["b3-main"] }] }) });
    expect(button(/^Door closed/)).toBeNull();
    await timePasses(30 * 60 * 1000);
    await tap("Door closed: New doors");
    await screen.findByText("Use the link.");
  });

  test("my position is asked for only on the tap, and stops when the map is left", async () => {
    location.moveTo(pointAt(120, 50), 12);
    await openMap(surface);
    expect([location.asked, location.isWatched()]).toEqual([0, false]);

    await tap("My position");
    await screen.findByLabelText("You are here");
    expect(screen.getByText(/^Accurate to about 1\d/)).toBeOnTheScreen();
    expect(shell.announced).toContain("You are in Building 3, Outpatients.");

    await tap("Home", TAB);
    await tap("Map", TAB);
    expect([location.asked, location.isWatched()]).toEqual([1, false]);
    expect(screen.queryByLabelText("You are here")).toBeNull();
  });
});

describe("the surface", () => {
  test("is Google's with a key, gives way to the plan by the toggle, and by itself when offline", async () => {
    await openMap("street map");
    expect(streetMap()).toHaveProp("provider", "google");
    await tap("Site plan", "radio");
    expect([streetMap(), planPicture()]).toEqual([null, expect.anything()]);
    await tap("Street map", "radio");
    expect(planPicture()).toBeNull();

    await onDevice(() => network.setOnline(false));
    await tap("Street map", "radio");
    await screen.findByText("The street map needs an internet connection");
    expect([streetMap(), planPicture()]).toEqual([null, expect.anything()]);
  });

  test("with no key is the plan alone", async () => {
    await launchApp({ link: "/map" });
    expect([planPicture(), screen.queryByRole("radio")]).toEqual([expect.anything(), null]);
  });

  test("is the plan alone in Expo Go", async () => {
    maps.setBuild({ googleKey: true, expoGo: true });
    await launchApp({ link: "/map" });
    expect([planPicture(), screen.queryByRole("radio")]).toEqual([expect.anything(), null]);
  });

  test("has no pins on an untied picture, and no picture under its pins", async () => {
    await openMap("site plan", { content: riverside({ sitePlan: { width: 1000, height: 800 } }) });
    expect([button(/^Car Park A/), planPicture()]).toEqual([expect.anything(), null]);
    await tap("Site plan", "radio");
    await tap("Zoom in");
    expect([button(/^Car Park A/), planPicture()]).toEqual([null, expect.anything()]);

    await onDevice(() => shell.followLink("/map?show=eye"));
    expect([button(/^Eye Clinic/), planPicture()]).toEqual([expect.anything(), null]);
  });
});

test("the street map frames a place, lights its building and mine, and opens one that is tapped", async () => {
  await openMap("street map", { link: "/map?show=ed" });
  expect(Math.abs(maps.region.longitude - pointAt(215, 138).lng)).toBeLessThan(maps.region.longitudeDelta / 8);
  expect(litBuildings()).toEqual(["Emergency Centre"]);

  location.moveTo(pointAt(30, 30), 25);
  await tap("My position");
  expect(await screen.findByTestId("circle")).toHaveProp("radius", 25);
  expect(litBuildings()).toEqual(["Main Building", "Emergency Centre"]);

  await tap("Zoom in");
  const { lat: latitude, lng: longitude } = pointAt(168, 12);
  await onDevice(() => fireEvent.press(streetMap(), { nativeEvent: { coordinate: { latitude, longitude } } }));
  await heading("Building 3, Outpatients");
});

test("the street map comes back where it was left, or at the place that it is to show", async () => {
  await openMap("street map");
  const { lat: latitude, lng: longitude } = pointAt(40, 140);
  const dragged = { ...maps.region, latitude, longitude };
  await onDevice(() => fireEvent(streetMap(), "regionChangeComplete", dragged));
  await tap(/^Car Park A/);
  await tap("Back");
  expect(maps.region).toMatchObject({ latitude: expect.closeTo(latitude, 6), longitude: expect.closeTo(longitude, 6) });

  await onDevice(() => shell.followLink("/place/ed"));
  await tap("Show on map");
  expect(Math.abs(maps.region.longitude - pointAt(215, 138).lng)).toBeLessThan(maps.region.longitudeDelta / 8);
  expect(button(/^Emergency Department/)).toBeOnTheScreen();
});

describe("the street map", () => {
  beforeEach(() => maps.setBuild({ googleKey: true }));

  test("shows more after a zoom", async () => {
    await launchApp({ link: "/map" });
    expect(button(/^Eye Clinic/)).toBeNull();
    for (const control of ["Zoom in", "Zoom in"]) await tap(control);
    expect(button(/^Eye Clinic/)).toBeOnTheScreen();
  });

  test("keeps a walk above a building that lights up", async () => {
    location.moveTo(pointAt(90, 80));
    await launchApp({ link: "/route?to=eye" });
    await tap(/^My position/);
    await screen.findAllByTestId("polyline");
    await onDevice(() => location.moveTo(pointAt(30, 30)));

    expect(litBuildings()).toEqual(["Main Building", "Outpatients"]);
    const heightsOf = kind => screen.getAllByTestId(kind).map(shape => shape.props.zIndex);
    expect(Math.max(...heightsOf("polygon"))).toBeLessThan(Math.min(...heightsOf("polyline")));
  });
});

test("a covered map is left alone, and catches up when it is uncovered", async () => {
  const starredPin = () => screen.queryByLabelText(/^Car Park A · Favourite/, { includeHiddenElements: true });
  await openMap("site plan");
  await tap(/^Car Park A/);
  await tap("Add to favourites");
  expect(starredPin()).toBeNull();
  await tap("Back");
  expect(starredPin()).toBeOnTheScreen();
});

test("a pinch on the site plan parts a count into its pins once the fingers lift", async () => {
  await openMap("site plan");
  const fingers = { focalX: 60, focalY: 380 };
  const spread = [1, 1, 3].map(scale => ({ ...fingers, scale, state: State.ACTIVE }));
  await onDevice(() => fireGestureHandler(getByGestureTestId("pinch"), spread));
  expect(button(/^Pharmacy/)).toBeNull();

  await onDevice(() => fireGestureHandler(getByGestureTestId("drag"), [{ translationX: 0, velocityX: 0 }]));
  expect([button(/^Pharmacy/), button(/^Emergency Department/)]).toEqual([expect.anything(), null]);
});

test("a tap on a building's roof opens its directory, unless a mark took the tap", async () => {
  await openMap("site plan");
  const tapAt = (x, y) => onDevice(() => fireGestureHandler(getByGestureTestId("tap"), Array(2).fill({ x, y })));
  await tapAt(322, 541);
  expect(screen.queryByRole("heading", { name: /^Building/ })).toBeNull();
  await tapAt(284, 560);
  await heading("Building 2, Emergency Centre");
});

test("the list holds what the map does, chip and all", async () => {
  await openMap("site plan");
  await tap("Show as a list");
  for (const name of [/^Ward 4/, /^Main Gate/, /^Infirmary Road/]) expect(button(name)).toBeOnTheScreen();
  await tap("Back");

  await tap("Clinic", "checkbox");
  await tap("Show as a list");
  expect([button(/^Phlebotomy/), button(/^Ward 4/)]).toEqual([expect.anything(), null]);
});

describe("my position", () => {
  test.each([
    ["denied", () => (location.allowed = false), /not allowed/, "Settings"],
    ["switched off", () => (location.switchedOn = false), /turned off/, "Choose a start"],
    ["vague", () => location.moveTo(pointAt(900, 0), 2000), /too rough/, "Choose a start"],
    ["slow", () => {}, /Still looking/, "Choose a start"],
    ["miles away", () => location.moveTo(pointAt(9000, 0)), /long way from Riverside/, "Getting Here"],
  ])("%s, says so and offers what still works", async (_, arrange, message, offer) => {
    arrange();
    await openMap("site plan");
    await tap("My position");
    await timePasses(10000);
    await screen.findByText(message);
    expect([button(offer), screen.queryByRole("img", { name: "You are here" })]).toEqual([expect.anything(), null]);
  });

  test("shows when a slow fix comes at last, and stops when the app goes behind", async () => {
    await openMap("site plan");
    await tap("My position");
    await timePasses(10000);
    await onDevice(() => location.moveTo(pointAt(90, 80)));
    await screen.findByText("You are at the blue dot.");

    await onDevice(() => shell.setAppState("background"));
    expect(location.isWatched()).toBe(false);
  });
});

test("a link to show a place that has gone says so", async () => {
  await openMap("site plan", { link: "/map?show=old-shop" });
  expect(screen.getByText("That place is not in the guide now")).toBeOnTheScreen();
});
