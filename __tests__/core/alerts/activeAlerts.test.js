import { activeAlerts, isActive, unreadAlerts, withAlertRead } from "../../../core/alerts/activeAlerts.js";
import { riverside, WEDNESDAY_MORNING } from "../../support/riverside.js";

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
