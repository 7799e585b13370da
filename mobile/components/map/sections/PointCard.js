import { StyleSheet, View } from "react-native";
import { thingsAt } from "../../../../core/map/thingsAt.js";
import { useContent } from "../../../hooks/useContent.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { space } from "../../../styles/theme.js";
import { Row } from "../../common/Row.js";
import { PanelCard } from "./MapPanel.js";

/** In the content team's preview: the coordinates and ids at a click, for their tables. */
export function PointCard({ pointed, onClose }) {
  const things = thingsAt(useContent(), pointed, pointed.scale);
  const { copy } = useReachOut();
  return (
    <PanelCard closeLabel="Close the coordinates" onClose={onClose}>
      <View style={styles.rows}>
        {things.map(({ what, text }) => (
          <Row
            key={what}
            title={text}
            lines={[what]}
            label={`Copy ${text}, ${what}`}
            mark="content-copy"
            onPress={() => copy(text)}
          />
        ))}
      </View>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -space.m, marginLeft: -space.m },
});
