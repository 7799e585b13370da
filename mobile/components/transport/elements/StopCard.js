import { StyleSheet } from "react-native";
import { stopServices } from "../../../../core/content/categories.js";
import { stopSpot } from "../../../../core/content/spots.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { space } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { RowCard } from "../../common/Card.js";
import { Row } from "../../common/Row.js";
import { Strong } from "../../common/Words.js";

export function StopCard({ stop, onPress }) {
  const open = useOpen();
  const { stopName, mode, walkMinutes, notes } = stop;
  const lines = [
    stopServices(stop),
    walkMinutes !== null && `${Math.max(1, walkMinutes)} min walk to an entrance`,
    notes,
  ].filter(Boolean);

  return (
    <RowCard>
      <Row
        prose
        category={mode}
        title={<Strong>{stopName}</Strong>}
        lines={lines}
        label={[stopName, ...lines].join(", ")}
        mark={onPress && "chevron-right"}
        opens={["Stop", stop.id]}
        onPress={onPress}
      />
      <Button
        kind="quiet"
        icon="map-outline"
        label="Show on map"
        spoken={`Show on map: ${stopName}`}
        onPress={() => open("Map", { show: stopSpot(stop).ref })}
        style={styles.button}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", margin: space.xs },
});
