import zoneAt from "@photostructure/tz-lookup";
import { tzOffset } from "@date-fns/tz/tzOffset";
import { hardToReach } from "../../core/routes/reachability.js";
import { endsSoon, momentText } from "./closures.js";
import { pictureSize } from "./media.js";
import { isSound, quoted } from "./problems.js";

const HARD_TO_REACH = {
  unreachable: "cannot be reached from the main paths. Draw a path to it, or give its building a public door.",
  needsSteps: "cannot be reached without steps. If there is a step-free path, door or lift, add it.",
};

/** Near a border the zone under a point may be misjudged by an hour. */
const CLOCK_MINUTES_APART = 60;

function adviseOnReach({ content, lists }) {
  const origins = new Map(lists.places.filter(isSound).map(({ item, origin }) => [item.id, origin]));
  for (const { place, reason } of hardToReach(content)) {
    origins
      .get(place.id)
      .advise(place.buildingId ? "building" : "lat", `${quoted(place.name)} ${HARD_TO_REACH[reason]}`);
  }
}

function adviseOnClosures({ at, content, lists }) {
  for (const { item, origin } of lists.alerts.filter(entry => isSound(entry) && endsSoon(entry.item, at))) {
    const ends = `The closure ${quoted(item.title)} ends soon, on ${momentText(content, item.endsAt)}.`;
    origin.advise("endsAt", `${ends} If the way will still be shut then, give a later date.`);
  }
}

/** A map with every point swapped agrees with itself, and only the clocks give it away. */
function adviseOnTimeZone({ at, content: { timeZone }, settings, map: { middle } }) {
  if (!timeZone || !middle) return;
  const local = zoneAt(middle.lat, middle.lng);
  if (Math.abs(tzOffset(local, new Date(at)) - tzOffset(timeZone, new Date(at))) > CLOCK_MINUTES_APART) {
    const cure = "Correct the time zone, or see that the map gives longitude before latitude.";
    settings.originOf("timeZone").advise("value", `The map lies in the time zone ${local}, not ${timeZone}. ${cure}`);
  }
}

async function checkPictures({ dir, media }) {
  const sound = new Set();
  for (const use of media.uses.filter(each => each.noun === "image" && isSound(each))) {
    if (!sound.has(use.file) && (await pictureSize(dir, use))) sound.add(use.file);
  }
}

/** Takes down the problems that only `check` looks for, since they cost too much for every reading of a campus. */
export async function examine(campus) {
  adviseOnReach(campus);
  adviseOnClosures(campus);
  adviseOnTimeZone(campus);
  await checkPictures(campus);
}
