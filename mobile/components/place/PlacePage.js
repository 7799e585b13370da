import { listedPlace } from "../../../core/content/lookup.js";
import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { AfterPaint } from "../common/AfterPaint.js";
import { Button } from "../common/Button.js";
import { GonePage } from "../common/GonePage.js";
import { GuideAge } from "../common/GuideAge.js";
import { Notice } from "../common/Notice.js";
import { Words } from "../common/Words.js";
import { MovedNotice } from "./elements/MovedNotice.js";
import { PlaceAlerts } from "./elements/PlaceAlerts.js";
import { GetInTouch } from "./sections/GetInTouch.js";
import { PlaceActions } from "./sections/PlaceActions.js";
import { PlaceFacts } from "./sections/PlaceFacts.js";
import { PlaceFrame } from "./sections/PlaceFrame.js";
import { PlaceTitle } from "./sections/PlaceTitle.js";
import { Surroundings } from "./sections/Surroundings.js";

export function PlacePage({ route }) {
  const place = listedPlace(useContent(), route.params.id);
  return place ? <PlaceDetails key={place.id} place={place} /> : <GonePage thing="place" />;
}

function PlaceDetails({ place }) {
  const open = useOpen();
  return (
    <PlaceFrame place={place}>
      <PlaceTitle place={place} />
      {place.staffOnly && <Notice icon="badge-account-outline" title="Staff only" />}
      <MovedNotice place={place} />
      <PlaceActions place={place} />
      <PlaceAlerts place={place} />
      <GuideAge />
      {Boolean(place.description) && <Words size="lead">{place.description}</Words>}
      <AfterPaint>
        <PlaceFacts place={place} />
        <GetInTouch place={place} />
        <Surroundings place={place} />
        <Button
          kind="quiet"
          icon="pencil-outline"
          label="Suggest change"
          onPress={() => open("Suggest", { place: place.id })}
        />
      </AfterPaint>
    </PlaceFrame>
  );
}
