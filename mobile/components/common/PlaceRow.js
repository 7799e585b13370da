import { alertsFor } from "../../../core/alerts/activeAlerts.js";
import { categoryLabel } from "../../../core/content/categories.js";
import { whereabouts } from "../../../core/content/whereabouts.js";
import { openWords } from "../../../core/hours/openWords.js";
import { hasWalks } from "../../../core/routes/network.js";
import { dotted } from "../../../core/words/phrases.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useReachOut } from "../../hooks/useReachOut.js";
import { IconButton } from "./Button.js";
import { Row } from "./Row.js";
import { Strong } from "./Words.js";

/**
 * A place in a list: where it is, whether it is open and any alert, with Call and Directions at hand.
 * - `title` replaces the plain name, and `where` the building and floor.
 * - `note` is one more line, { text, shown? }: `shown` is the same words dressed up.
 * - `onUse` hears of any tap, and `bare` leaves out Call and Directions.
 */
export function PlaceRow({ place, title = place.name, where, note, onUse, bare, ...rest }) {
  const content = useContent();
  const now = useNow();
  const open = useOpen();
  const { call } = useReachOut();

  const hours = openWords(content, place, now, useLocale());
  const told = dotted(
    (where ?? whereabouts(content, place)) || categoryLabel(place.category),
    place.staffOnly && "Staff only"
  );
  const alerts = alertsFor(content, place, now).map(alert => `Alert: ${alert.title}`);
  const using = act => () => {
    onUse?.();
    act();
  };

  return (
    <Row
      category={place.category}
      title={title}
      label={[place.name, note?.text, told, hours?.brief, ...alerts].filter(Boolean).join(", ")}
      lines={[
        note?.shown ?? note?.text,
        <>
          {told}
          {hours && " · "}
          {hours && <Strong tone={hours.open ? "good" : "muted"}>{hours.brief}</Strong>}
        </>,
        ...alerts.map(text => (
          <Strong key={text} tone="alert">
            {text}
          </Strong>
        )),
      ]}
      onPress={using(() => open("Place", { id: place.id }))}
      {...rest}
    >
      {!bare && place.phone && (
        <IconButton label={`Call ${place.name}`} icon="phone" onPress={using(() => call(place.phone))} />
      )}
      {!bare && hasWalks(content) && (
        <IconButton
          label={`Directions to ${place.name}`}
          icon="walk"
          onPress={using(() => open("Directions", { to: place.id }))}
        />
      )}
    </Row>
  );
}
