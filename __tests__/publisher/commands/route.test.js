import path from "node:path";
import { run } from "../../../publisher/commands/route.js";
import { campusGuide, scratchFolder } from "../../support/command.js";
import { printedBy } from "../../support/printed.js";
import { lineThrough, riverside, withPlace } from "../../support/riverside.js";
import { closing, positionsOf } from "../../support/walks.js";

const summerWorks = { ...closing("b2-main"), startsAt: "2027-07-01T08:00:00Z", endsAt: "2027-07-01T09:00:00Z" };
const content = withPlace(riverside({ alerts: [summerWorks] }), "cafe", { name: "Café\u001b[2J" });
const source = path.join(scratchFolder({ "content.json": JSON.stringify(content) }), "content.json");
const route = (from, to, ...options) => campusGuide("route", source, "--from", from, "--to", to, ...options);
const printed = options => printedBy(() => run(source, options));

test("prints the walk and its steps", () => {
  const { status, stdout } = route("car-park-a", "eye", "--step-free");
  expect(status).toBe(0);
  expect(stdout).toContain("Car Park A to Eye Clinic\n5 min · 180 m · Step-free\n");
  expect(stdout).toContain("2. Turn right onto Main Walk · 100 m");
});

test("prints JSON, and takes coordinates for an end", async () => {
  const from = lineThrough([40, 100]).join();
  const { metres, minutes, line, steps } = JSON.parse(await printed({ from, to: "cafe", json: true }));
  expect({ metres, minutes }).toEqual({ metres: 40, minutes: 2 });
  expect(positionsOf(line).join(" ")).toBe("40,100 40,80 40,60");
  expect(steps[0]).toEqual({ text: "Head towards Main Building", metres: 40 });
});

test("reads a time with no zone by the campus's clock, and fails when there is no route", async () => {
  const { status, stdout, stderr } = route("cafe", "ed", "--at", "2027-07-01T09:30", "--json");
  expect({ status, stdout }).toEqual({ status: 1, stdout: "" });
  expect(stderr).toMatch(/No route from .* to Emergency Department.\nThe way is closed.*\nClosure: Building works/);
  expect(stderr).not.toContain("\u001b");
  expect(await printed({ from: "cafe", to: "ed", at: "2027-07-01T09:30Z" })).toContain("to Emergency Department");
});

test("offers the nearest name for an unknown end", () =>
  expect(printed({ from: "car-park-a", to: "eye clnic" })).rejects.toThrow(
    '--to "eye clnic" is not on this campus. Did you mean "eye" (Eye Clinic)?'
  ));

test("refuses a time that is none", () =>
  expect(printed({ from: "cafe", to: "eye", at: "2027-02-30" })).rejects.toThrow("is not a date"));
