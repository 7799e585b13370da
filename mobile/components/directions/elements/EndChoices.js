import { useState } from "react";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { spotSummary } from "../../../../core/map/mapSpots.js";
import { useContent } from "../../../hooks/useContent.js";
import { Button } from "../../common/Button.js";
import { RowCard, Section } from "../../common/Card.js";
import { Row } from "../../common/Row.js";

/** More than this would bury the groups below. */
const FOLDS_AT = 6;

/** A group of spots, each chosen with one tap. */
export function EndChoices({ title, spots, onChoose }) {
  const content = useContent();
  const [unfolded, setUnfolded] = useState(spots.length <= FOLDS_AT + 1);
  const more = `Show all ${spots.length}`;

  return (
    <Section title={title}>
      <RowCard>
        {(unfolded ? spots : spots.slice(0, FOLDS_AT)).map(spot => (
          <Row
            key={spot.ref}
            category={spot.category}
            title={spot.name}
            lines={[spot.kind === "stop" ? spotSummary(content, spot) : whereabouts(content, spot)]}
            onPress={() => onChoose(spot)}
          />
        ))}
        {!unfolded && (
          <Button
            kind="quiet"
            icon="chevron-down"
            label={more}
            spoken={`${more} in ${title}`}
            onPress={() => setUnfolded(true)}
          />
        )}
      </RowCard>
    </Section>
  );
}
