import { StyleSheet } from "react-native";
import { spotSummary } from "../../../../core/map/mapSpots.js";
import { hasWalks } from "../../../../core/routes/network.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen, useOpenSpot } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";
import { Wrap } from "../../common/Chip.js";
import { OpenNow } from "../../common/OpenNow.js";
import { Spoken } from "../../common/Spoken.js";
import { Heading, Words } from "../../common/Words.js";
import { PanelCard } from "./MapPanel.js";

/** The card that comes with "Show on map". */
export function SpotCard({ spot, onClose }) {
  const content = useContent();
  const open = useOpen();
  const openSpot = useOpenSpot();
  const summary = spotSummary(content, spot);

  const buttons = (
    <Wrap>
      {hasWalks(content) && (
        <Button
          kind="main"
          label="Directions"
          icon="walk"
          onPress={() => open("Directions", { to: spot.ref })}
          style={styles.main}
        />
      )}
      {spot.item && <Button label="Details" onPress={() => openSpot(spot)} style={styles.other} />}
    </Wrap>
  );

  return (
    <PanelCard closeLabel={`Close ${spot.name}`} onClose={onClose} buttons={buttons}>
      <Spoken text={`${spot.name} is shown on the map`}>
        <Heading size="title">{spot.name}</Heading>
      </Spoken>
      {summary !== "" && <Words>{summary}</Words>}
      {spot.kind === "place" && <OpenNow place={spot.item} />}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 4 },
  other: { flexGrow: 1 },
});
