import { StyleSheet, View } from "react-native";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { space } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { Card } from "../../common/Card.js";
import { Wrap } from "../../common/Chip.js";
import { Heading, Words } from "../../common/Words.js";
import { HoursLines } from "../../place/elements/HoursLines.js";
import { PlaceAlerts } from "../../place/elements/PlaceAlerts.js";
import { WayButton } from "../../place/elements/WayButton.js";

/** All that is needed to reach an emergency place, even where no line can be drawn. */
export function EmergencyPlace({ place }) {
  const where = whereabouts(useContent(), place);
  const open = useOpen();
  const { call } = useReachOut();
  const { id, name, serves, phone } = place;

  return (
    <Card>
      <View style={styles.lines}>
        <Heading size="title">{name}</Heading>
        {Boolean(serves) && <Words bold>{serves}</Words>}
        {Boolean(where) && <Words>{where}</Words>}
        <HoursLines place={place} />
      </View>
      <PlaceAlerts place={place} />
      <WayButton named place={place} />
      <Wrap style={styles.links}>
        {phone && (
          <Button
            kind="quiet"
            icon="phone-outline"
            label={phone}
            spoken={`Call ${name}, ${phone}`}
            onPress={() => call(phone)}
          />
        )}
        <Button kind="quiet" label="Details" spoken={`Details of ${name}`} onPress={() => open("Place", { id })} />
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, marginBottom: space.xs },
  links: { justifyContent: "space-around", gap: 0, marginBottom: -space.s },
});
