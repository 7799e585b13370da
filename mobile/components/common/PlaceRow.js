import { StyleSheet, View } from "react-native";
import { alertsFor } from "../../../core/alerts/activeAlerts.js";
import { categoryLabel } from "../../../core/content/categories.js";
import { whereabouts } from "../../../core/content/whereabouts.js";
import { openWords } from "../../../core/hours/openWords.js";
import { hasWalks } from "../../../core/routes/network.js";
import { dotted, withCommas } from "../../../core/words/phrases.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useReachOut } from "../../hooks/useReachOut.js";
import { colours, space } from "../../styles/theme.js";
import { IconButton } from "./Button.js";
import { SpareIcon } from "./Icon.js";
import { Row } from "./Row.js";
import { Strong, Words } from "./Words.js";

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
  const alerts = alertsFor(content, place, now);
  const using = act => () => {
    onUse?.();
    act();
  };

  return (
    <Row
      category={place.category}
      title={title}
      label={withCommas(place.name, note?.text, told, hours?.brief, ...alerts.map(alert => `Alert: ${alert.title}`))}
      lines={[
        note?.shown ?? note?.text,
        hours
          ? [
              `${told}  `,
              <Strong key="hours" tone={hours.open ? "good" : "muted"}>
                {hours.brief}
              </Strong>,
            ]
          : told,
      ]}
      below={alerts.map(alert => (
        <AlertStrip key={alert.id} alert={alert} />
      ))}
      opens={["Place", place.id]}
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

/** The row's label already says it. */
const AlertStrip = ({ alert }) => (
  <View aria-hidden style={styles.strip}>
    <SpareIcon name="bell" colour={colours.alert} size={18} />
    <Words style={styles.words}>{alert.title}</Words>
  </View>
);

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    margin: space.m,
    marginTop: 0,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: space.s,
    backgroundColor: colours.alertWash,
  },
  words: { flex: 1 },
});
