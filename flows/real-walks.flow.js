import assert from "node:assert/strict";
import { test } from "node:test";
import { metresInside } from "../__tests__/support/walks.js";
import { listedPlaces } from "../core/content/lookup.js";
import { placeSpot } from "../core/content/spots.js";
import { metresBetween } from "../core/geometry/flatGround.js";
import { findWalk } from "../core/routes/findWalk.js";
import { siteOf } from "../core/routes/ground/site.js";
import { networkOf } from "../core/routes/network.js";
import { hardToReach } from "../core/routes/reachability.js";
import { examine } from "../publisher/campus/examine.js";
import { readCampus } from "../publisher/campus/readCampus.js";
import { REAL_CAMPUSES, needsShared, realCampus } from "./support/realCampuses.js";

const AT = Date.parse("2027-01-06T14:00Z");

/** By brute force: whether a point of the main network is within 60 m, with no other building in between. */
function seesMainNetwork(content, place) {
  const others = content.buildings.filter(building => building.id !== place.buildingId);
  const outdoors = [...networkOf(content).main].filter(node => node.links.some(link => !link.indoors));
  return siteOf(content)
    .lineOf(outdoors)
    .filter(([lat, lng]) => metresBetween(place, { lat, lng }) <= 60)
    .some(point => others.every(building => metresInside([[place.lat, place.lng], point], building) === 0));
}

function checkWalk(content, walk, avoidSteps, name) {
  const joined = lines => lines.flatMap((line, index) => line.slice(index ? 1 : 0));
  if (walk.metres) assert.deepEqual(joined(walk.stretches.map(stretch => stretch.line)), walk.line, name);
  assert.notEqual(walk.access, "stepFree", `${name}: nothing on these maps is marked step-free`);
  if (avoidSteps) assert.equal(walk.access, "avoidsKnownSteps", name);
  assert.ok(
    walk.doors.every(door => ["main", "public"].includes(door.kind)),
    name
  );
  assert.doesNotMatch(walk.steps[0].text, /^(Turn|Bear|Go straight)/, name);
  assert.doesNotMatch(walk.steps.map(step => step.text).join("\n"), /undefined|null|false| {2}| [,.]|\s$/, name);
  assert.ok(!walk.steps.some(({ text }) => /^Head (north|south|east|west)/.test(text)), name);
  assert.ok(walk.steps.length <= 8 + walk.metres / 70, `${name}: ${walk.steps.length} steps in ${walk.metres} m`);

  // Mapped paths may pass under buildings, and corridors through them. A guess may not, unless it never goes out.
  for (const { line, text } of walk.steps) {
    if (text.startsWith("Stay in") || !text.includes("approximate")) continue;
    assert.ok(
      content.buildings.every(building => metresInside(line, building) <= 1),
      `${name}: ${text}`
    );
  }
}

for (const campus of Object.keys(REAL_CAMPUSES)) {
  test(`walks on ${campus}`, needsShared, async t => {
    const { content, problems } = await readCampus(await realCampus(campus), { examine });
    const cutOff = hardToReach(content).flatMap(({ place, reason }) => (reason === "unreachable" ? place : []));
    const spots = listedPlaces(content).flatMap(place => (cutOff.includes(place) ? [] : placeSpot(place)));

    await t.test("a place joins the main network if it can, and check names the rest", () => {
      for (const place of cutOff) {
        assert.ok(!seesMainNetwork(content, place), `${place.name} could have joined`);
        assert.ok(
          problems.some(({ message }) => message.includes(place.name) && message.includes("reached")),
          place.name
        );
      }
      t.diagnostic(`${spots.length} of ${spots.length + cutOff.length} places join`);
    });

    await t.test("every place that joins has sound walks to others", () => {
      const walks = spots.flatMap((from, index) =>
        [false, true].flatMap(avoidSteps => {
          const to = spots[(index + (avoidSteps ? 7 : 13)) % spots.length];
          const walk = findWalk(content, from, to, { at: AT, avoidSteps });
          if (avoidSteps && walk.reason === "needsSteps") return [];
          assert.ok(walk.found, `${from.ref} to ${to.ref}: ${walk.reason}`);
          checkWalk(content, walk, avoidSteps, `${from.ref} to ${to.ref}`);
          return walk;
        })
      );

      const middling = walks.filter(walk => Math.abs(walk.metres - 400) <= 100);
      const steps = middling.reduce((sum, walk) => sum + walk.steps.length, 0) / middling.length;
      t.diagnostic(`a walk of 300 to 500 m has ${steps.toFixed(1)} steps`);
      assert.ok(steps <= 9);
    });
  });
}
