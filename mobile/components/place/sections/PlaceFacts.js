import { hasLostItsLifts } from "../../../../core/alerts/activeAlerts.js";
import { capitalised, dotted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useNow } from "../../../hooks/useNow.js";
import { RowCard } from "../../common/Card.js";
import { Row } from "../../common/Row.js";

/** What the team says about using a place. What it does not say leaves no hole. */
export function PlaceFacts({ place }) {
  const access = dotted(...place.access.map(capitalised));
  const noLift = hasLostItsLifts(useContent(), place, useNow());
  const facts = [
    ["account-group-outline", "Who it is for", place.serves],
    ["clipboard-text-outline", "How to be seen", place.howToBeSeen],
    ["bag-personal-outline", "Before you come", place.beforeYouCome],
    ["account-heart-outline", "Visiting rules", place.visitingRules],
    [
      "wheelchair-accessibility",
      "Access",
      noLift ? `No lift at the moment.${access && ` Usually: ${access}`}` : access,
    ],
  ];
  return (
    <RowCard>
      {facts.map(
        ([icon, title, text]) => Boolean(text) && <Row key={title} prose icon={icon} title={title} lines={[text]} />
      )}
    </RowCard>
  );
}
