import { listedPlace } from "../../../../core/content/lookup.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { suggestionName } from "../../../../core/suggestions/email.js";
import { useContent } from "../../../hooks/useContent.js";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { Button } from "../../common/Button.js";
import { RowCard } from "../../common/Card.js";
import { Notice } from "../../common/Notice.js";
import { Row } from "../../common/Row.js";
import { SwitchboardButton } from "../../common/SwitchboardButton.js";

/** What the form is and is not for, whom to ring instead, and the place that a change is about. */
export function FormPurpose({ suggestion }) {
  const content = useContent();
  const { call } = useReachOut();
  const place = listedPlace(content, suggestion.placeId);

  return (
    <>
      <Notice text="This form is for correcting the guide, not for appointments or medical help.">
        {place?.phone ? (
          <Button icon="phone" label={`Call ${place.name}`} onPress={() => call(place.phone)} />
        ) : (
          <SwitchboardButton />
        )}
      </Notice>
      {suggestion.type === "change" && (
        <RowCard>
          <Row
            category={place?.category}
            title={suggestionName(content, suggestion)}
            lines={[place ? whereabouts(content, place) : "No longer listed"]}
          />
        </RowCard>
      )}
    </>
  );
}
