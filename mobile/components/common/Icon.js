import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";
import { useRoom } from "../../hooks/useRoom.js";
import { colours, lookOf, radius } from "../../styles/theme.js";

/** An icon is never read out: the words or the label beside it say the same. */
export function Icon({ name, size = 24, colour = colours.brand }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour} />;
}

/** An icon that gives its room to the words `beside` it when they are large or long. */
export const SpareIcon = ({ beside, ...icon }) => !useRoom(beside).tight && <Icon {...icon} />;

/** An icon on a tinted disc: a category's own, or any `icon` in the brand's colour. */
export function Badge({ category, icon, size = 44 }) {
  const look = category ? lookOf(category) : { icon, colour: colours.brand };
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: `${look.colour}1C` }]}>
      <Icon name={look.icon} colour={look.colour} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: "center", justifyContent: "center" },
});
