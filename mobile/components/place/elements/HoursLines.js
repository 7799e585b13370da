import { OpenNow } from "../../common/OpenNow.js";
import { Strong, Words } from "../../common/Words.js";

/** Open or closed, above the hours as the team wrote them. A ward's visiting hours stand in place of both. */
export function HoursLines({ place }) {
  const { category, hours, visitingHours } = place;
  const showsHours = hours !== "" && !(category === "ward" && visitingHours);
  return (
    <>
      <OpenNow place={place} />
      {showsHours && <Words tone="muted">{hours}</Words>}
      {Boolean(visitingHours) && (
        <Words>
          <Strong>Visiting hours</Strong> · {visitingHours}
        </Words>
      )}
    </>
  );
}
