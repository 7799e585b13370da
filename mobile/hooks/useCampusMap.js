import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { findSpot, pointSpot } from "../../core/content/spots.js";
import { frameAround } from "../../core/map/framing.js";
import { mapFilters } from "../../core/map/mapSpots.js";
import { useContent } from "./useContent.js";
import { useStarredIds } from "./useMapScene.js";
import { useMapSurface } from "./useMapSurface.js";
import { useMessages } from "./useMessages.js";
import { useMyPosition } from "./useMyPosition.js";

export function useMapFilters() {
  const content = useContent();
  const starred = useStarredIds();
  return useMemo(() => mapFilters(content, starred), [content, starred]);
}

/**
 * The Map tab's state. `frame` is whatever the user last asked to see: a spot or themselves. Each
 * "Show on map" brings new `params`, even for the same spot.
 */
export function useCampusMap(params) {
  const content = useContent();
  const filters = useMapFilters();
  const mine = useMyPosition();
  const { leavePicture, ...surfaces } = useMapSurface(true);
  const spot = useMemo(() => findSpot(content, params?.show), [content, params]);
  const [filterId, chooseFilter] = useState(null);

  const around = (...spots) => spots.filter(Boolean).flatMap(each => frameAround(content, each));
  const [frame, setFrame] = useState(() => around(spot));
  const frameMe = () => setFrame(around(pointSpot(content, mine.position), spot));

  const found = mine.position !== null;
  const [answered, setAnswered] = useState({ params, found });
  if (answered.params !== params) {
    setAnswered({ ...answered, params });
    setFrame(around(spot));
  } else if (found && !answered.found) {
    setAnswered({ ...answered, found });
    frameMe();
  }

  useEffect(() => {
    if (spot) leavePicture();
  }, [spot, leavePicture]);

  const { tell } = useMessages();
  const navigation = useNavigation();
  useEffect(() => {
    if (params?.show && !spot && navigation.isFocused()) tell("That place is not in the guide now");
  }, [params, spot, navigation, tell]);

  function showMe() {
    if (found) return frameMe();
    setAnswered({ ...answered, found });
    mine.locate();
  }

  const offered = surfaces.surface === "picture" ? [] : filters;
  const filter = offered.find(({ id }) => id === filterId);
  return { spot, frame, filters: offered, filter, chooseFilter, mine, showMe, surfaces };
}
