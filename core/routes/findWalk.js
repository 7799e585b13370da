import { activeAlerts } from "../alerts/activeAlerts.js";
import { around } from "../geometry/nearby.js";
import { pointsOf } from "../geometry/plane.js";
import { accessOf } from "./access.js";
import { doorsOn, partsOf, wholeMinutes } from "./course.js";
import { walkEnd } from "./ends/walkEnd.js";
import { findCourse } from "./findCourse.js";
import { siteOf } from "./ground/site.js";
import { legsOf, runsOf } from "./legs.js";
import { hasWalks } from "./network.js";
import { ANY_TIME, rulesAt } from "./rules.js";
import { wordSteps } from "./steps/wordSteps.js";

const unclosed = rules => ({ ...rules, closed: ANY_TIME.closed });

function closuresOn(content, course, at) {
  const used = new Set(course ? partsOf(course).map(part => part.id) : []);
  return activeAlerts(content, at).filter(alert => alert.closes.some(id => used.has(id)));
}

/** Lifts one rule after another, and blames the first whose lifting opens a way. */
function whyNoWay(search, rules) {
  const withSteps = { ...rules, avoidSteps: false };
  const usual = search(unclosed(rules));
  if (rules.avoidSteps && search(withSteps)) {
    return { reason: "needsSteps", usual: usual ?? search({ ...ANY_TIME, avoidSteps: true }) };
  }
  const butForClosures = usual ?? search(unclosed(withSteps));
  if (butForClosures) return { reason: "closed", usual: butForClosures };
  const butForHours = search(ANY_TIME);
  return { reason: butForHours ? "shut" : "unreachable", usual: butForHours };
}

function drawn(content, course) {
  const site = siteOf(content);
  const legs = legsOf(site, course);
  const lineAlong = some => site.lineOf(pointsOf(some));
  const line = lineAlong(legs.length ? legs : [around(course.wayIn.point)]);
  const steps = wordSteps(content, course, legs).map(({ legs: covered, ...step }, index) => {
    const end = line.at(index ? -1 : 0);
    return { ...step, line: covered.length ? lineAlong(covered) : [end, end] };
  });
  const stretches = runsOf(legs, leg => leg.approximate).map(run => ({
    line: lineAlong(run),
    approximate: run[0].approximate,
  }));
  return { metres: steps.reduce((sum, step) => sum + step.metres, 0), line, stretches, steps };
}

const noWalk = (reason, closures = [], doors = []) => ({ found: false, reason, closures, doors });

/**
 * The walk between two spots at an instant. `closures` are the alerts that changed it, and `doors` the doors and lifts
 * on it. With no walk, `reason` is "noPaths", "offPaths" (an end far from any path), "unreachable", "needsSteps",
 * "closed" (by an alert) or "shut" (by doors' hours), and `doors` are those that are shut on the usual way.
 *
 * @example findWalk(content, carPark, eyeClinic, { at: now, avoidSteps: true })
 * // { found: true, metres: 180, minutes: 5, line, stretches, steps, access: "stepFree", closures: [], doors }
 */
export function findWalk(content, fromSpot, toSpot, options) {
  if (!hasWalks(content)) return noWalk("noPaths");
  const [from, to] = [fromSpot, toSpot].map(spot => walkEnd(content, spot));
  if ([from, to].some(end => !end.building && !end.ways.length)) return noWalk("offPaths");

  const rules = rulesAt(content, options);
  const search = someRules => findCourse(content, from, to, someRules);
  const course = search(rules);
  if (!course) {
    const { reason, usual } = whyNoWay(search, rules);
    const shutDoors = usual ? doorsOn(usual).filter(door => rules.hoursOf(door) === "shut") : [];
    return noWalk(reason, closuresOn(content, usual, options.at), shutDoors);
  }

  return {
    found: true,
    ...drawn(content, course),
    minutes: fromSpot.ref === toSpot.ref ? 0 : wholeMinutes(course.seconds),
    access: accessOf(content, course, rules),
    closures: rules.closed.size ? closuresOn(content, search(unclosed(rules)), options.at) : [],
    doors: doorsOn(course),
  };
}
