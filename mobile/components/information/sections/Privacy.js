import { useDeleteMyData } from "../../../hooks/useDeleteMyData.js";
import { useStartAgain } from "../../../hooks/useStartAgain.js";
import { Button } from "../../common/Button.js";
import { RowCard, Section } from "../../common/Card.js";
import { Row } from "../../common/Row.js";

const KEPT = [
  "Your favourites, visits, parking place, suggestions and recent results, the alerts you have read, and whether you avoid steps.",
  "There is no account and no tracking, and none of this goes into cloud backups.",
];

const LEAVES = [
  "The hospital's server sees when you fetch an update or a video.",
  "The map provider sees the area shown on the street map. The site plan sends nothing.",
  "A suggestion goes to your mail app, and a visit to your calendar, only when you ask.",
];

export function Privacy() {
  // Every tab starts again, so that no search or half-written form outlives the records.
  const deleteMyData = useDeleteMyData(useStartAgain());
  return (
    <Section title="Your privacy">
      <RowCard>
        <Row prose icon="cellphone-lock" title="Kept on this device" lines={KEPT} />
        <Row prose icon="export-variant" title="What leaves it" lines={LEAVES} />
      </RowCard>
      <Button icon="trash-can-outline" label="Delete my data" onPress={deleteMyData} />
    </Section>
  );
}
