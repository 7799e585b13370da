import { RowCard, Section } from "./Card.js";
import { PlaceRow } from "./PlaceRow.js";

/** A few places under a heading. With no places there is no heading. */
export function PlaceRows({ title, places }) {
  if (places.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {places.map(place => (
          <PlaceRow key={place.id} place={place} />
        ))}
      </RowCard>
    </Section>
  );
}
