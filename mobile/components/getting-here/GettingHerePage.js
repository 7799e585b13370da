import { publicPlaces } from "../../../core/content/lookup.js";
import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useFirstFew } from "../../hooks/usePainted.js";
import { AfterPaint } from "../common/AfterPaint.js";
import { Button } from "../common/Button.js";
import { Section } from "../common/Card.js";
import { Page } from "../common/Page.js";
import { PlaceRows } from "../common/PlaceRows.js";
import { Words } from "../common/Words.js";
import { EntranceCard } from "./elements/EntranceCard.js";

/** Given the `id` of an entrance, that one leads the page. */
export function GettingHerePage({ route }) {
  const content = useContent();
  const open = useOpen();
  const { text, entrances } = content.gettingHere;
  const asked = entrances.find(entrance => entrance.id === route.params?.id);
  const others = useFirstFew(
    entrances.filter(entrance => entrance !== asked),
    2
  );
  const carParks = publicPlaces(content, "parking");

  return (
    <Page title="Getting Here">
      {asked && <EntranceCard entrance={asked} level={2} />}
      {Boolean(text) && <Words>{text}</Words>}
      {others.length > 0 && (
        <Section title={asked ? "Other entrances" : "Entrances"}>
          {others.map(entrance => (
            <EntranceCard key={entrance.id} entrance={entrance} level={3} />
          ))}
        </Section>
      )}
      {entrances.length === 0 && <Words tone="muted">No entrances are listed. The Campus Map shows the ways in.</Words>}
      <AfterPaint>
        <PlaceRows title="Car parks" places={carParks} />
        <Button icon="bus" label="Public Transport" onPress={() => open("Transport")} />
      </AfterPaint>
    </Page>
  );
}
