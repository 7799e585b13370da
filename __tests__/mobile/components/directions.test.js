import { screen } from "@testing-library/react-native";
import { listedPlace } from "../../../core/content/lookup.js";
import { rememberPlace } from "../../../core/content/remembered.js";
import { newFavourite } from "../../../core/favourites/favourites.js";
import { DAY, MINUTE } from "../../../core/time/campusClock.js";
import { launchApp, onDevice, relaunchApp, tap, timePasses, type } from "../../support/app.js";
import { location } from "../../support/device/location.js";
import { otherApps } from "../../support/device/otherApps.js";
import { TABLET, shell } from "../../support/device/shell.js";
import { storage } from "../../support/device/storage.js";
import { pointAt, riverside, withPlace } from "../../support/riverside.js";
import { NIGHT, closing } from "../../support/walks.js";

const TO_EYE = "/route?to=eye";
const CAR_TO_EYE = "/route?from=car-park-a&to=eye";

const button = name => screen.queryByRole("button", { name });
const see = async words => expect(await screen.findByText(words)).toBeOnTheScreen();
const remembered = id => rememberPlace(riverside(), listedPlace(riverside(), id));

describe("with no start", () => {
  test("it asks at once, and the car, favourites, entrances, car parks and stops are one tap away", async () => {
    storage.keep("parkedCar", { ...remembered("car-park-a"), parkedAt: "2027-01-06T09:00:00.000Z" });
    storage.keep("favourites", [{ ...newFavourite(riverside(), listedPlace(riverside(), "cafe"), 0), order: 0 }]);
    await launchApp({ link: TO_EYE });

    expect(screen.getByRole("heading", { name: "Where are you starting?" })).toBeOnTheScreen();
    for (const name of ["My position", /^Café/, "Main Gate", /^Infirmary Road/]) {
      expect(button(name)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText("Car Park A")).toBeOnTheScreen();
    await tap("My car, Car Park A");
    expect(button("From Car Park A, change")).toBeOnTheScreen();
    expect(location.asked).toBe(0);
  });

  test("the place of today's visit is offered, long after its time", async () => {
    storage.keep("visits", [{ ...remembered("bloods"), id: "v1", day: "2027-01-06", minutes: 60, arrival: "car" }]);
    await launchApp({ link: "/route?to=car-park-a" });
    await see("Your visit today");
    await tap(/^Phlebotomy/);
    expect(button("From Phlebotomy, change")).toBeOnTheScreen();
  });

  test("staff parking and stops beyond the map are not offered, and anything can be searched for", async () => {
    const transport = [{ id: "town", mode: "train", stopName: "Town Station", ...pointAt(40, 600) }];
    await launchApp({ link: TO_EYE, content: withPlace(riverside({ transport }), "car-park-a", { staffOnly: true }) });
    expect(button(/Car Park A|Town Station/)).toBeNull();
    await type("Search for a start", "pharm");
    await tap(/^Pharmacy/);
    await see("Follow the Link Corridor");
  });

  test("my position starts the walk, outlasts a lost signal, swaps, and is stored nowhere", async () => {
    location.moveTo(pointAt(90, 80));
    await launchApp({ link: TO_EYE });
    await tap("My position");
    await see("4 min · 70 m");

    await onDevice(() => location.moveTo(pointAt(140, 50), 900));
    expect(button("From My position, change")).toBeOnTheScreen();
    await tap("Swap from and to");
    expect(button("To My position, change")).toBeOnTheScreen();
    expect([...storage.items.values()].join()).not.toContain("52.19");
  });

  test("a refused position says so, and the other starts still work", async () => {
    location.allowed = false;
    await launchApp({ link: TO_EYE });
    await tap("My position");
    await see(/not allowed to use your position\. Choose a place below/);
    await tap("Main Gate");
    expect(button(/^Step 1: Head towards Main Building/)).toBeOnTheScreen();
  });
});

describe("with no destination", () => {
  test("the map's position leads to the nearest toilets, food, pharmacy and parking, and says which has none", async () => {
    location.moveTo(pointAt(90, 80));
    await launchApp({ link: "/map", content: withPlace(riverside(), "cafe", { active: false }) });
    await tap("My position");
    await tap("Directions from here");

    await see("This guide lists no food within reach.");
    expect(button(/^Pharmacy, Nearest pharmacy · 2.min/)).toBeOnTheScreen();
    expect(button(/^Car Park A, Nearest car park · 2.min/)).toBeOnTheScreen();
    await tap(/^Toilets, Nearest toilets/);
    expect(button("From My position, change")).toBeOnTheScreen();
    expect(button("To Toilets, change")).toBeOnTheScreen();
  });

  test("a link cannot ask for the position", async () => {
    await launchApp({ link: "/route?here=true" });
    await see("Where are you starting?");
    expect(location.asked).toBe(0);
  });
});

describe("a walk", () => {
  test("says when a closed lift means the stairs, and how much of its time is indoors", async () => {
    await launchApp({ link: CAR_TO_EYE, content: riverside({ alerts: [closing("b3-lift")] }) });
    await see("This walk takes the stairs instead.");
    await see("About 2 min of this is indoors, beyond the line.");
  });

  test("follows the Avoid steps switch, which is announced and remembered", async () => {
    await launchApp({ link: CAR_TO_EYE });
    await see("Not step-free");
    await tap("Avoid steps", "switch");
    await see("Step-free");
    expect(shell.announced).toContain("5 min, 180 m, Step-free");

    await relaunchApp({ link: CAR_TO_EYE, window: TABLET });
    expect(screen.getByRole("switch", { name: "Avoid steps" })).toBeChecked();
    expect(screen.queryByText(/take the steps/)).toBeNull();
  });

  test("shows a tapped step, and keeps showing it as the minutes pass", async () => {
    await launchApp({ link: CAR_TO_EYE });
    await tap(/^Step 1/);
    await timePasses(2 * MINUTE);
    await tap(/^Step 1.*shown on the map$/);
    expect(button(/shown on the map$/)).toBeNull();
  });

  test("offers the video of the same way, and not of the way back", async () => {
    await launchApp({ link: CAR_TO_EYE });
    expect(button(/^Car Park A to the Eye Clinic/)).toBeOnTheScreen();
    await tap("Swap from and to");
    await see("You have reached Car Park A");
    expect(button(/^Car Park A to the Eye Clinic/)).toBeNull();
  });

  test("can have an end changed, or left as it was", async () => {
    await launchApp({ link: CAR_TO_EYE });
    await tap("To Eye Clinic, change");
    await tap("Back to the walk");
    await tap("To Eye Clinic, change");
    await tap("Main Gate");
    await see("You have reached Main Gate");
  });

  test("goes round a closure as it begins, and leads to the alert", async () => {
    const works = { ...closing("garden-steps"), body: "New handrails.", startsAt: "2027-01-06T10:05:00Z" };
    await launchApp({ link: CAR_TO_EYE, content: riverside({ alerts: [works] }) });
    await see(/take the steps/);
    await timePasses(5 * MINUTE);
    await see("Turn right onto Main Walk");
    await tap("Building works. This walk avoids it.");
    await see("New handrails.");
  });

  test("for a planned visit is the one for that time", async () => {
    const works = { ...closing("garden-steps"), startsAt: "2027-01-07T00:00:00Z" };
    storage.keep("visits", [{ ...remembered("eye"), id: "v1", day: "2027-01-07", minutes: 630, arrival: "car" }]);
    await launchApp({ content: riverside({ alerts: [works] }) });
    await tap(/^Directions/);
    await see(/^For your visit: Tomorrow, 10:30/);
    await see("Turn right onto Main Walk");
  });

  test("warns of a shut destination and an old guide", async () => {
    await launchApp({ link: CAR_TO_EYE, at: NIGHT + 28 * DAY });
    await see("Eye Clinic is closed now");
    await see(/^It opens tomorrow 0?8:30/);
    expect(button(/guide.*(days|weeks)/i)).toBeOnTheScreen();
  });
});

describe("with no way", () => {
  test("it says why, never falls back to stairs, and offers the switchboard and the place's phone", async () => {
    storage.keep("avoidSteps", true);
    await launchApp({ link: CAR_TO_EYE, content: riverside({ alerts: [closing("b3-lift")] }) });
    await see("No way without steps");
    await see(/Building 3, Outpatients · Floor 1/);
    expect(button("Building works")).toBeOnTheScreen();
    expect(button(/^Step 1/)).toBeNull();

    await tap("Call the switchboard");
    await tap("Call Eye Clinic");
    expect(otherApps.opened).toEqual(["tel:01632960000", "tel:01632960114"]);
  });

  test("a link to a place that has gone asks for another", async () => {
    await launchApp({ link: "/route?from=cafe&to=old-shop" });
    await see("That place is not in this guide. Choose another.");
  });

  test("a campus with no paths asks for nothing, and offers the map", async () => {
    await launchApp({ link: TO_EYE, content: riverside({ paths: [] }) });
    await see("This guide has no walking directions");
    expect(button("Show on map")).toBeOnTheScreen();
    expect(button("My position")).toBeNull();
  });
});
