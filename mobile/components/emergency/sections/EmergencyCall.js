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
      <View style={styles.number}>
        <Icon name="phone" size={32} colour={colours.onBrand} />
        <Words size="display" tone="onBrand" centred style={styles.words}>
          {label}
        </Words>
      </View>
      <Words tone="onBrand" centred>
        {WHEN}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: 2,
    paddingVertical: space.l,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
    backgroundColor: colours.emergency,
  },
  number: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.s },
  words: { flexShrink: 1 },
});
