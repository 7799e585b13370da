import { FlatList, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { floorLabel } from "../../../../core/content/floors.js";
import { alphabetical } from "../../../../core/map/directory.js";
import { ANY_WAY_UP } from "../../../constants/dialogs.js";
import { colours, radius, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { Heading } from "../../common/Words.js";
import { SpotRow } from "../elements/SpotRow.js";

/**
 * The places that a count stands for. They are listed, since no zoom can part those that lie above each other. Their
 * rows have no Call, which may open a dialog: iOS cannot show one while another is closing.
 */
export function CrowdSheet({ count: { label, opens }, onClose }) {
  const { bottom } = useSafeAreaInsets();
  const underOneRoof = opens.spots.every(spot => spot.buildingId === opens.spots[0].buildingId);
  // It scrolls with the list, since a long name in large text would fill the sheet.
  const header = (
    <View style={styles.header}>
      <Heading tabIndex={-1} style={styles.title}>
        {label}
      </Heading>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
  return (
    <Modal transparent aria-label={label} supportedOrientations={ANY_WAY_UP} onRequestClose={onClose}>
      <View style={styles.foot}>
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <FlatList
            data={alphabetical(opens.spots)}
            ListHeaderComponent={header}
            keyExtractor={spot => spot.ref}
            initialNumToRender={25}
            renderItem={({ item }) => (
              <SpotRow bare spot={item} where={underOneRoof ? floorLabel(item.floor) : undefined} onUse={onClose} />
            )}
          />
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  foot: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: colours.scrim },
  outside: { position: "absolute", inset: 0 },
  sheet: {
    zIndex: 1,
    width: "100%",
    maxWidth: 560,
    maxHeight: "80%",
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colours.card,
  },
  header: { flexDirection: "row", alignItems: "flex-start", paddingLeft: space.m, paddingVertical: space.s },
  title: { flex: 1, alignSelf: "center" },
});
