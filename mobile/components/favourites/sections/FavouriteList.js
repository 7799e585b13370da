import { useCallback, useState } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useFavouriteChanges } from "../../../hooks/useFavourites.js";
import { space } from "../../../styles/theme.js";
import { scrollingColumn } from "../../common/Page.js";
import { Words } from "../../common/Words.js";
import { FavouriteCard } from "../elements/FavouriteCard.js";

/** A sortable list draws every row that it is given, so it is given them a few screens at a time. */
const ROWS_AT_A_TIME = 16;

const keyOf = favourite => favourite.placeId;

export function FavouriteList({ favourites, editing }) {
  const { moveTo } = useFavouriteChanges();
  const scroller = useAnimatedRef();
  const [drawn, setDrawn] = useState(ROWS_AT_A_TIME);
  const lastId = favourites.at(-1).placeId;

  const show = useCallback(
    ({ item }) => <FavouriteCard favourite={item} editing={editing} isLast={item.placeId === lastId} />,
    [editing, lastId]
  );

  function drawMoreNearEnd({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const nearEnd = contentSize.height - contentOffset.y < layoutMeasurement.height * 2;
    if (nearEnd && drawn < favourites.length) setDrawn(drawn + ROWS_AT_A_TIME);
  }

  return (
    <Animated.ScrollView ref={scroller} {...scrollingColumn} onScroll={drawMoreNearEnd}>
      <Sortable.Grid
        data={favourites.slice(0, drawn)}
        keyExtractor={keyOf}
        renderItem={show}
        rowGap={space.s}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragEnd={({ key, toIndex }) => moveTo(key, toIndex)}
      />
      <Words tone="muted" centred>
        Drag the dots to reorder. Swipe left to remove. Edit has buttons for both.
      </Words>
    </Animated.ScrollView>
  );
}
