import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useFavouriteChanges } from "../../../hooks/useFavourites.js";
import { useMessages } from "../../../hooks/useMessages.js";
import { carded } from "../../../styles/theme.js";
import { DragHandle } from "./Dragging.js";
import { FavouriteRow } from "./FavouriteRow.js";
import { SwipeAway } from "./SwipeAway.js";

/** A favourite that can be dragged by its handle and swiped away. `moves` are the same things without a gesture. */
export const FavouriteCard = memo(function FavouriteCard({ favourite, isLast }) {
  const { moveTo, remove } = useFavouriteChanges();
  const { tell } = useMessages();
  const { placeId, order } = favourite;
  const removeThis = useCallback(() => remove(favourite), [remove, favourite]);

  const moveBy = step => () => {
    moveTo(placeId, order + step);
    tell(`Moved to number ${order + step + 1}`);
  };
  const moves = [
    { name: "up", label: "Move up", icon: "arrow-up", disabled: order === 0, act: moveBy(-1) },
    { name: "down", label: "Move down", icon: "arrow-down", disabled: isLast, act: moveBy(1) },
    { name: "remove", label: "Remove", icon: "trash-can-outline", act: removeThis },
  ];

  return (
    <View style={styles.card}>
      <DragHandle id={placeId} />
      <SwipeAway id={placeId} onSwiped={removeThis}>
        <FavouriteRow favourite={favourite} moves={moves} />
      </SwipeAway>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...carded, flexDirection: "row", overflow: "hidden" },
});
