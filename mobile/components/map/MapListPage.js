import { useMemo } from "react";
import { floorLabel } from "../../../core/content/floors.js";
import { buildingLabel } from "../../../core/content/whereabouts.js";
import { spotsByBuilding } from "../../../core/map/directory.js";
import { closingAlerts } from "../../../core/map/closures.js";
import { mapSpots } from "../../../core/map/mapSpots.js";
import { useMapFilters } from "../../hooks/useCampusMap.js";
import { useContent } from "../../hooks/useContent.js";
import { useNow } from "../../hooks/useNow.js";
import { RowCard, Section } from "../common/Card.js";
import { AlertRow } from "../common/ItemRows.js";
import { ListPage } from "../common/ListPage.js";
import { SpotRow } from "./elements/SpotRow.js";

const EMPTY = { icon: "map-marker-off-outline", title: "This guide lists no places yet." };

const showGroup = ({ building, spots }) => (
  <Section title={building ? buildingLabel(building) : "Around the campus"}>
    <RowCard>
      {spots.map(spot => (
        <SpotRow key={spot.ref} spot={spot} where={floorLabel(spot.floor)} />
      ))}
    </RowCard>
  </Section>
);

/** What the map shows, for those who cannot use a map. `only` is the chip that was on. */
export function MapListPage({ route }) {
  const content = useContent();
  const filter = useMapFilters().find(({ id }) => id === route.params?.only);
  const groups = useMemo(() => spotsByBuilding(content, filter?.spots ?? mapSpots(content)), [content, filter]);
  const closures = closingAlerts(content, useNow());

  const closed = (
    <Section title="Closed at the moment">
      <RowCard>
        {closures.map(alert => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </RowCard>
    </Section>
  );

  return (
    <ListPage
      title={filter ? `On the map: ${filter.label}` : "On the map"}
      header={closures.length > 0 ? closed : null}
      items={groups}
      show={showGroup}
      empty={EMPTY}
    />
  );
}
