import { hoursWorthShowing } from "../../../../core/hours/openWords.js";
import { useContent } from "../../../hooks/useContent.js";
import { OpenNow } from "../../common/OpenNow.js";
import { Strong, Words } from "../../common/Words.js";

/** Open or closed, above the hours and visiting hours as the team wrote them. */
export function HoursLines({ place }) {
  const hours = hoursWorthShowing(useContent(), place);
  return (
    <>
      <OpenNow place={place} />
      {hours !== "" && <Words tone="muted">{hours}</Words>}
      {place.visitingHours !== "" && (
        <Words>
          <Strong>Visiting hours</Strong> · {place.visitingHours}
        </Words>
      )}
    </>
  );
}
