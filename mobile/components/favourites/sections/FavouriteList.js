import { memo, useCallback, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useFavouriteChanges } from "../../../hooks/useFavourites.js";
import { useFirstFew } from "../../../hooks/usePainted.js";
import { useRowDrag } from "../../../hooks/useRowDrag.js";
import { scrollingColumn } from "../../common/Page.js";
import { Words } from "../../common/Words.js";
import { Dragging, MovingCell } from "../elements/Dragging.js";
import { FavouriteCard } from "../elements/FavouriteCard.js";

const keyOf = favourite => favourite.placeId;

const HOW = (
  <Words tone="muted" centred>
    Drag the dots to reorder. Swipe left to remove. Edit has buttons for both.
  </Words>
);

export const FavouriteList = memo(function FavouriteList({ favourites }) {
  const { moveTo } = useFavouriteChanges();
  const ids = useMemo(() => favourites.map(keyOf), [favourites]);
  const dragging = useRowDrag(ids, moveTo);
  const drawn = useFirstFew(favourites, 3);
  const lastId = ids.at(-1);

  const show = useCallback(({ item }) => <FavouriteCard favourite={item} isLast={item.placeId === lastId} />, [lastId]);

  return (
    <Dragging value={dragging}>
      <View ref={dragging.frame} collapsable={false} style={styles.frame}>
        <FlatList
          {...dragging.scrolling}
          contentContainerStyle={[scrollingColumn.contentContainerStyle, styles.column]}
          data={drawn}
          keyExtractor={keyOf}
          renderItem={show}
          CellRendererComponent={MovingCell}
          ListFooterComponent={drawn === favourites ? HOW : null}
          initialNumToRender={6}
          windowSize={3}
          removeClippedSubviews={false}
        />
      </View>
    </Dragging>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { gap: 0 },
});
