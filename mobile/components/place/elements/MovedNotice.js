import { useState } from "react";
import { formerWhereabouts, whatBecameOf } from "../../../../core/content/remembered.js";
import { useContent } from "../../../hooks/useContent.js";
import { useRecord } from "../../../hooks/useRecord.js";
import { Notice } from "../../common/Notice.js";

/** Says where a favourite used to be. Opening the page brings the record up to date, so this holds the old one. */
export function MovedNotice({ place }) {
  const content = useContent();
  const [favourites] = useRecord("favourites");
  const [asKept] = useState(() => favourites.find(({ placeId }) => placeId === place.id));
  if (!asKept || !whatBecameOf(content, asKept).moved) return null;

  const was = formerWhereabouts(asKept);
  return <Notice tone="alert" icon="map-marker-right" title="It has a new location" text={was && `Before: ${was}`} />;
}
