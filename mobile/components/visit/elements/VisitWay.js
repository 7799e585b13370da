import { SwitchboardButton } from "../../common/SwitchboardButton.js";
import { WayButton } from "../../place/elements/WayButton.js";

/** A visit's main button: its line, or someone to ask when its place has gone. */
export function VisitWay({ plan: { visit, place, start } }) {
  if (!place) return <SwitchboardButton kind="main" />;
  return <WayButton named place={place} from={start?.ref} visit={visit.id} />;
}
