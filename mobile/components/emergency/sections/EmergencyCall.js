import { StyleSheet, View } from "react-native";
import { useContent } from "../../../hooks/useContent.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { colours, radius, space } from "../../../styles/theme.js";
import { Icon } from "../../common/Icon.js";
import { Notice } from "../../common/Notice.js";
import { Tappable } from "../../common/Tappable.js";
import { Words } from "../../common/Words.js";

const WHEN = "If someone’s life may be at risk";

/** The emergency number, as the team gives it. It differs by country, so it is never guessed. */
export function EmergencyCall() {
  const { emergencyNumber } = useContent();
  const { call } = useReachOut();
  if (!emergencyNumber) return <Notice icon="phone" title="Call your local emergency number" text={WHEN} />;

  const label = `Call ${emergencyNumber}`;
  return (
    <Tappable label={`${label}. ${WHEN}`} onPress={() => call(emergencyNumber)} style={styles.button}>
      <Icon name="phone" size={36} colour={colours.onBrand} />
      <View style={styles.words}>
        <Words size="display" tone="onBrand">
          {label}
        </Words>
        <Words tone="onBrand">{WHEN}</Words>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.l,
    padding: 20,
    borderRadius: radius.card,
    backgroundColor: colours.emergency,
  },
  words: { flex: 1 },
});
