import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform, View } from "react-native";
import { listedPlace } from "../../../../core/content/lookup.js";
import { placeSpot } from "../../../../core/content/spots.js";
import { whereabouts } from "../../../../core/content/whereabouts.js";
import { dotted } from "../../../../core/words/phrases.js";
import { useContent } from "../../../hooks/useContent.js";
import { useRecord } from "../../../hooks/useRecord.js";
import { AfterPaint } from "../../common/AfterPaint.js";
import { Button, IconButton } from "../../common/Button.js";
import { RowCard } from "../../common/Card.js";
import { Notice } from "../../common/Notice.js";
import { BackButton, PageFrame } from "../../common/Page.js";
import { Row } from "../../common/Row.js";
import { Heading, Words } from "../../common/Words.js";
import { SpotSearch } from "../../search/SpotSearch.js";
import { OfferedEnds } from "./OfferedEnds.js";

const WORDS = {
  from: { title: "Where are you starting?", field: "Search for a start", otherEnd: "To" },
  to: { title: "Where are you going?", field: "Search for a destination", otherEnd: "From" },
};

/** Android's Back goes back to the walk, when there is one, rather than out of Directions. */
function useBackCancels(cancel) {
  useFocusEffect(
    useCallback(() => {
      if (!cancel || Platform.OS !== "android") return undefined;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        cancel();
        return true;
      });
      return () => listener.remove();
    }, [cancel])
  );
}

function PositionNotice({ mine: { status, message, openPermissions } }) {
  if (status === "off" || status === "found") return null;
  const text =
    status === "finding" ? message : `${message} Choose a place below, or search for a sign that you can see.`;
  return (
    <Notice spoken icon="crosshairs-question" text={text}>
      {status === "denied" && openPermissions && <Button label="Settings" icon="cog" onPress={openPermissions} />}
    </Notice>
  );
}

/** Asks for one end of the walk. A position often fails indoors, so everything else is one tap away too. */
export function EndQuestion({ question: { end, other, isGone, isLocating, choose, chooseMyPosition, cancel }, mine }) {
  const content = useContent();
  const [car] = useRecord("parkedCar");
  const carPark = car && car.placeId !== other?.ref && listedPlace(content, car.placeId);
  const { title, field, otherEnd } = WORDS[end];
  useBackCancels(cancel);

  const back = cancel ? <IconButton label="Back to the walk" icon="arrow-left" onPress={cancel} /> : <BackButton />;
  return (
    <PageFrame>
      <SpotSearch label={field} onPick={choose} leading={back} autoFocus={false}>
        <View>
          <Heading level={1}>{title}</Heading>
          {other && (
            <Words tone="muted">
              {dotted(`${otherEnd} ${other.name}`, other.kind === "place" && whereabouts(content, other))}
            </Words>
          )}
        </View>
        {isGone && (
          <Notice tone="alert" icon="map-marker-question" text="That place is not in this guide. Choose another." />
        )}
        <RowCard>
          <Row icon="crosshairs-gps" title="My position" onPress={chooseMyPosition} />
          {carPark && (
            <Row icon="car" title="My car" lines={[carPark.name]} onPress={() => choose(placeSpot(carPark))} />
          )}
        </RowCard>
        {isLocating && <PositionNotice mine={mine} />}
        <AfterPaint>
          <OfferedEnds end={end} other={other} onChoose={choose} />
        </AfterPaint>
      </SpotSearch>
    </PageFrame>
  );
}
