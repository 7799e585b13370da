import { StyleSheet } from "react-native";
import { categoryLabel } from "../../../core/content/categories.js";
import { byId } from "../../../core/content/lookup.js";
import { buildingSpot } from "../../../core/content/spots.js";
import { closuresIn } from "../../../core/map/closures.js";
import { floorsOf } from "../../../core/map/directory.js";
import { hasWalks } from "../../../core/routes/network.js";
import { useContent } from "../../hooks/useContent.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useFirstFew } from "../../hooks/usePainted.js";
import { radius } from "../../styles/theme.js";
import { Button } from "../common/Button.js";
import { RowCard, Section } from "../common/Card.js";
import { Wrap } from "../common/Chip.js";
import { GonePage } from "../common/GonePage.js";
import { Notice } from "../common/Notice.js";
import { Page } from "../common/Page.js";
import { Picture } from "../common/Picture.js";
import { PlaceRow } from "../common/PlaceRow.js";
import { Words } from "../common/Words.js";

const Floors = ({ floors }) =>
  useFirstFew(floors, 1).map(({ title, places }) => (
    <Section key={title} title={title}>
      <RowCard>
        {places.map(place => (
          <PlaceRow key={place.id} place={place} where={categoryLabel(place.category)} />
        ))}
      </RowCard>
    </Section>
  ));

/** A building's directory, floor by floor, as on the board inside its door. */
export function BuildingPage({ route }) {
  const content = useContent();
  const now = useNow();
  const open = useOpen();
  const building = byId(content.buildings, route.params.id);
  if (!building) return <GonePage thing="building" />;

  const { ref, name } = buildingSpot(building);
  const floors = floorsOf(content, building);

  return (
    <Page title={name}>
      <Picture path={building.photo} description={`Photo of ${name}`} style={styles.photo} />
      <Wrap>
        {hasWalks(content) && (
          <Button
            kind="main"
            label="Directions"
            icon="walk"
            onPress={() => open("Directions", { to: ref })}
            style={styles.action}
          />
        )}
        <Button
          label="Show on map"
          icon="map-outline"
          onPress={() => open("Map", { show: ref })}
          style={styles.action}
        />
      </Wrap>
      {closuresIn(content, building, now).map(({ id, title }) => (
        <Notice key={id} tone="alert" title={title} onPress={() => open("Alert", { id })} />
      ))}
      <Floors floors={floors} />
      {floors.length === 0 && (
        <>
          <Words tone="muted" centred>
            The guide lists nothing in this building.
          </Words>
          <Button kind="quiet" label="Suggest a new place" onPress={() => open("Suggest")} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", height: 150, borderRadius: radius.card },
  action: { flexGrow: 1 },
});
