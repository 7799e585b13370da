import {
  activeAlerts,
  alertsFor,
  hasLostItsLifts,
  isActive,
  unreadAlerts,
  withAlertRead,
} from "../../../core/alerts/activeAlerts.js";
import { listedPlace } from "../../../core/content/lookup.js";
import { riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";
import { closing, doorOf } from "../../support/walks.js";

const ids = alerts => alerts.map(alert => alert.id);

test("an alert is active at its start and not at its end", () => {
  const alert = { startsAt: "2027-01-01T00:00:00Z", endsAt: "2027-01-02T01:00:00+01:00" };
  const [start, end] = [Date.parse("2027-01-01"), Date.parse("2027-01-02")];
  expect([start - 1, start, end - 1, end].map(at => isActive(alert, at))).toEqual([false, true, true, false]);
});

test("active alerts come newest first, and opening one leaves the other unread", () => {
  expect(ids(activeAlerts(riverside(), WEDNESDAY_MORNING))).toEqual(["bloods-moved", "cafe-hours"]);
  const reads = withAlertRead([], "bloods-moved", WEDNESDAY_MORNING);
  expect(ids(unreadAlerts(riverside(), reads, WEDNESDAY_MORNING))).toEqual(["cafe-hours"]);
});

describe("an alert that closes a lift and names no place", () => {
  function effectOn(id, ...moreDoors) {
    const content = riverside({ alerts: [closing("b3-lift")], doors: [...riverside().doors, ...moreDoors] });
    const about = [content, listedPlace(content, id), WEDNESDAY_MORNING];
    return [ids(alertsFor(...about)), hasLostItsLifts(...about)];
  }

  test("shows upstairs in that building alone", () => {
    expect(effectOn("eye")).toEqual([["works"], true]);
    expect(effectOn("bloods")).toEqual([[], false]);
    expect(effectOn("ward-4")).toEqual([[], false]);
  });

  test("leaves a place its other lift, and does not touch a floor with a door of its own", () => {
    expect(effectOn("eye", doorOf("b3", "lift-b", [150, 45], { kind: "lift" }))).toEqual([["works"], false]);
    expect(effectOn("eye", doorOf("b3", "upper", [170, 30], { floor: "1" }))).toEqual([[], false]);
  });
});
