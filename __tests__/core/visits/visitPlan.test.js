import { listedPlace } from "../../../core/content/lookup.js";
import { rememberPlace } from "../../../core/content/remembered.js";
import { readHours } from "../../../core/hours/readHours.js";
import { mayBeLate, visitPlan } from "../../../core/visits/visitPlan.js";
import { visitWarnings } from "../../../core/visits/visitWarnings.js";
import { allowanceText, arrivalText } from "../../../core/visits/visitWords.js";
import { PLAIN_LOCALE } from "../../../core/words/measures.js";
import { pointAt, riverside, withPlace } from "../../support/riverside.js";

/** Plans, by `content`, a visit that was saved on Riverside as it first was. */
function planOn(content, { to = "eye", avoidSteps = false, car, ...changes } = {}) {
  const remembered = rememberPlace(riverside(), listedPlace(riverside(), to));
  const visit = { ...remembered, id: "v1", day: "2027-01-14", minutes: 630, arrival: "car", ...changes };
  return visitPlan(content, visit, { avoidSteps, car });
}
const warningsOn = (content, changes) => visitWarnings(content, planOn(content, changes));
const titlesOn = (content, changes) => warningsOn(content, changes).map(warning => warning.title);

describe("the time to arrive", () => {
  test("allows for parking, a slow walker, the lift and the desk, and is rounded to be earlier", () => {
    const plan = planOn(riverside());
    expect(arrivalText(plan, PLAIN_LOCALE)).toMatch(/^Be at Car Park A by 10:00 · 5\smin\swalk$/);
    expect(allowanceText(plan)).toBe(
      "This allows 10 min to park, 8 min to walk slowly, 3 min for the lift and 5 min to find the desk."
    );
  });

  test("allows no parking for a bus, and no lift for the ground floor", () => {
    const plan = planOn(riverside(), { to: "pharmacy", arrival: "bus" });
    expect(plan.allowed).toMatchObject({ parking: 0, lift: 0 });
    expect(arrivalText(plan, PLAIN_LOCALE)).toMatch(/^Be at Infirmary Road bus stop by 10:20/);
  });

  test("is for leaving the car park that a driver has used that day", () => {
    const carParkB = { id: "car-park-b", name: "Car Park B", category: "parking", ...pointAt(40, 170) };
    const content = riverside({ places: [...riverside().places, carParkB] });
    const told = (parkedAt, arrival = "car") =>
      arrivalText(planOn(content, { arrival, car: { placeId: "car-park-b", parkedAt } }), PLAIN_LOCALE);
    expect(told("2027-01-14T09:50:00Z")).toMatch(/^Leave Car Park B by 10:10/);
    expect(told("2027-01-13T09:50:00Z")).toMatch(/^Be at Car Park A by 10:00/);
    expect(told("2027-01-14T09:50:00Z", "bus")).toMatch(/^Be at Infirmary Road/);
  });

  test("makes the user late once it has gone, or with no paths once the visit's own time has", () => {
    const lateAt = content => time => mayBeLate(content, planOn(content), Date.parse(`2027-01-14T${time}Z`));
    expect(["10:00:59", "10:01"].map(lateAt(riverside()))).toEqual([false, true]);
    expect(["10:30", "10:31"].map(lateAt(riverside({ paths: [] })))).toEqual([false, true]);
  });

  test("can fall on the evening before", () => {
    expect(planOn(riverside(), { minutes: 10 }).arriveBy).toEqual({ day: "2027-01-13", minutes: 23 * 60 + 40 });
  });

  test("is not given on a campus with no paths", () => {
    const content = riverside({ paths: [] });
    expect(arrivalText(planOn(content), PLAIN_LOCALE)).toBe("Closest on the map: Car Park A");
    expect(allowanceText(planOn(content))).toMatch(/cannot time this walk/);
    expect(titlesOn(content)).toEqual([]);
  });
});

describe("a visit warns", () => {
  const alert = (startsAt, endsAt, about) => ({ id: "works", title: "Works", startsAt, endsAt, ...about });
  const thatDay = about => riverside({ alerts: [alert("2027-01-14T00:00:00Z", "2027-01-15T00:00:00Z", about)] });

  test("of nothing when all is well", () => expect(titlesOn(riverside())).toEqual([]));

  test("when the place is shut then, but not when its hours are unknown", () => {
    expect(titlesOn(riverside(), { day: "2027-01-16" })).toEqual(["Eye Clinic is closed then"]);
    expect(titlesOn(withPlace(riverside(), "eye", { schedule: null }), { day: "2027-01-16" })).toEqual([]);
  });

  test("a driver who has nowhere to park, and starts the walk at an entrance", () => {
    const content = withPlace(riverside(), "car-park-a", { staffOnly: true });
    expect(titlesOn(content)).toEqual(["This guide lists no visitor parking"]);
    expect(titlesOn(withPlace(riverside(), "car-park-a", { schedule: readHours("Weekends 9-5") }))).toEqual([
      "No visitor parking is open then",
    ]);
    expect(planOn(content).start.name).toBe("Main Gate");
  });

  test("of a holiday", () => {
    expect(titlesOn(riverside({ holidays: ["2027-01-14"] }))).toEqual(["That day is a holiday"]);
  });

  test("outside a ward's visiting hours", () => {
    expect(titlesOn(riverside(), { to: "ward-4" })).toEqual(["Outside visiting hours"]);
    expect(titlesOn(riverside(), { to: "ward-4", minutes: 15 * 60 })).toEqual([]);
  });

  test("when the place has moved or gone", () => {
    expect(warningsOn(withPlace(riverside(), "eye", { floor: "2" }))).toMatchObject([
      { title: "Eye Clinic has moved", text: expect.stringMatching(/^Now: .*Floor 2\. Before: .*Floor 1\.$/) },
    ]);
    expect(titlesOn(withPlace(riverside(), "eye", { active: false }))).toEqual(["Eye Clinic is no longer listed"]);
  });

  test.each([
    ["2027-01-10T00:00:00Z", "2027-01-14T00:00:00Z", []],
    ["2027-01-10T00:00:00Z", "2027-01-14T09:00:00Z", ["Works"]],
    ["2027-01-14T11:00:00Z", "2027-01-14T12:00:00Z", ["Works"]],
    ["2027-01-15T00:00:00Z", null, []],
  ])("of an alert from %s to %s only if it holds that day", (startsAt, endsAt, titles) => {
    expect(titlesOn(riverside({ alerts: [alert(startsAt, endsAt, { placeIds: ["eye"] })] }))).toEqual(titles);
  });

  test("once of an alert on the car park or the way, and not of one elsewhere", () => {
    expect(titlesOn(thatDay({ placeIds: ["car-park-a"] }))).toEqual(["Works"]);
    expect(titlesOn(thatDay({ closes: ["garden-path"] }))).toEqual(["Works"]);
    expect(titlesOn(thatDay({ closes: ["garden-path"], placeIds: ["eye"] }))).toEqual(["Works"]);
    expect(titlesOn(thatDay({ closes: ["b2-main"], placeIds: ["ed"] }))).toEqual([]);
  });

  test("when closures leave no way, or none without steps", () => {
    expect(titlesOn(thatDay({ closes: ["outpatients-path", "link"] }))).toEqual(["No open way is known", "Works"]);
    expect(titlesOn(thatDay({ closes: ["main-walk", "link"] }), { avoidSteps: true })).toEqual([
      "No way without steps is known",
      "Works",
    ]);
  });
});
