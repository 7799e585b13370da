import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Sortable from "react-native-sortables";
import { useFavouriteChanges } from "../../../hooks/useFavourites.js";
import { useMessages } from "../../../hooks/useMessages.js";
import { colours, radius, size, space } from "../../../styles/theme.js";
import { Icon } from "../../common/Icon.js";
import { FavouriteRow } from "./FavouriteRow.js";

const behindTheRow = () => (
  <View style={styles.behind}>
    <Icon name="trash-can-outline" size={28} />
  </View>
);

/** A favourite that can be dragged by its handle and swiped away. `moves` are the same things without a gesture. */
export const FavouriteCard = memo(function FavouriteCard({ favourite, editing, isLast }) {
  const { moveTo, remove } = useFavouriteChanges();
  const { tell } = useMessages();
  const { placeId, order } = favourite;

  const moveBy = step => () => {
    moveTo(placeId, order + step);
    tell(`Moved to number ${order + step + 1}`);
  };
  const moves = [
    { name: "up", label: "Move up", icon: "arrow-up", disabled: order === 0, act: moveBy(-1) },
    { name: "down", label: "Move down", icon: "arrow-down", disabled: isLast, act: moveBy(1) },
    { name: "remove", label: "Remove", icon: "trash-can-outline", act: () => remove(favourite) },
  ];

  return (
    <View style={styles.card}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="drag-vertical" colour={colours.muted} size={28} />
      </Sortable.Handle>
      <Swipeable
        renderRightActions={behindTheRow}
        onSwipeableWillOpen={() => remove(favourite)}
        containerStyle={styles.swiping}
        childrenContainerStyle={styles.face}
      >
        <FavouriteRow favourite={favourite} editing={editing} moves={moves} />
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  handle: { width: size.target, alignItems: "center", justifyContent: "center", backgroundColor: colours.page },
  swiping: { flex: 1, backgroundColor: colours.selected },
  face: { backgroundColor: colours.card },
  behind: { width: 160, alignItems: "flex-end", justifyContent: "center", paddingRight: space.xl },
});
