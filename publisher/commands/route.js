import { listedPlaces } from "../../core/content/lookup.js";
import { buildingSpot, entranceSpot, findSpot, placeSpot, stopSpot } from "../../core/content/spots.js";
import { findWalk } from "../../core/routes/findWalk.js";
import { ACCESS_WORDS, doorCautions, indoorTimeWords, noWalkWords } from "../../core/routes/walkWords.js";
import { PLAIN_LOCALE, distanceText } from "../../core/words/measures.js";
import { dotted } from "../../core/words/phrases.js";
import { printable, quoted } from "../campus/problems.js";
import { readSource } from "../campus/readSource.js";
import { Refusal } from "../refusal.js";
import { start } from "../tables/dates.js";
import { nearestName } from "../tables/names.js";

function likeliestSpot(content, typed) {
  const spots = [
    ...listedPlaces(content).map(placeSpot),
    ...content.gettingHere.entrances.map(entranceSpot),
    ...content.transport.map(stopSpot),
    ...content.buildings.map(buildingSpot),
  ];
  const namesOf = spot => [spot.ref, spot.name];
  const nearest = nearestName(typed, spots.flatMap(namesOf));
  return spots.find(spot => namesOf(spot).includes(nearest));
}

function readEnd(content, option, typed) {
  const spot = findSpot(content, typed);
  if (spot) return spot;
  const likely = likeliestSpot(content, typed);
  const cure = likely
    ? `Did you mean ${quoted(likely.ref)} (${likely.name})?`
    : "Give a place's id, entrance:ID, stop:ID, building:ID or lat,lng.";
  throw new Refusal(printable(`${option} ${quoted(typed)} is not on this campus. ${cure}`));
}

const readTime = ({ timeZone }, text) => Date.parse(start({ text }, { settings: { timeZone } }));
const distance = metres => metres > 0 && distanceText(metres, PLAIN_LOCALE);
const closureLines = walk => walk.closures.map(alert => `Closure: ${alert.title}`);
const asText = lines => lines.map(printable).join("\n");

function asJson({ metres, minutes, line, steps, access, closures }) {
  const told = steps.map(step => ({ text: step.text, metres: step.metres }));
  return JSON.stringify({ metres, minutes, line, steps: told, access, closures: closures.map(alert => alert.id) });
}

export async function run(source, options) {
  const content = await readSource(source);
  const from = readEnd(content, "--from", options.from);
  const to = readEnd(content, "--to", options.to);
  const at = options.at === undefined ? Date.now() : readTime(content, options.at);

  const walk = findWalk(content, from, to, { at, avoidSteps: options.stepFree });
  if (!walk.found) {
    const { title, text } = noWalkWords(walk);
    throw new Refusal(
      asText([`No route from ${from.name} to ${to.name}.`, `${title}. ${text}`, ...closureLines(walk)])
    );
  }

  const summary = [
    `${from.name} to ${to.name}`,
    dotted(`${walk.minutes} min`, distance(walk.metres), ACCESS_WORDS[walk.access]),
    indoorTimeWords(walk),
    ...closureLines(walk),
    ...doorCautions(content, walk, at, PLAIN_LOCALE),
  ].filter(Boolean);
  const steps = walk.steps.map((step, index) => `${index + 1}. ${dotted(step.text, distance(step.metres))}`);
  console.log(options.json ? asJson(walk) : asText([...summary, "", ...steps]));
}
