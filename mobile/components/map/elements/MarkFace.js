import { Platform, StyleSheet, Text, View } from "react-native";
import { colours, fonts, lookOf, mapColours, radius } from "../../../styles/theme.js";
import { Icon } from "../../common/Icon.js";

/** Core has already sized and broken these words for the system's text size, so they must not grow or wrap again. */
function Lettered({ mark: { lines, fontSize, lineHeight }, colour = colours.onBrand, style }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lines.length}
      style={[styles.letters, { fontSize, lineHeight, color: colour }, style]}
    >
      {lines.join("\n")}
    </Text>
  );
}

function Disc({ mark: { width, height, starred }, colour, style, children }) {
  return (
    <View style={[styles.middle, styles.disc, { width, height, backgroundColor: colour }, style]}>
      {children}
      {starred && (
        <View style={[styles.middle, styles.star]}>
          <Icon name="star" size={14} />
        </View>
      )}
    </View>
  );
}

function colourOf({ category, forStaff }, otherwise) {
  if (forStaff) return mapColours.forStaff;
  return category ? lookOf(category).colour : otherwise;
}

const iconOf = (mark, size) => <Icon name={lookOf(mark.category).icon} size={size} colour={colours.onBrand} />;

const FACES = {
  number: mark => (
    <View style={[styles.middle, styles.number, { width: mark.width, height: mark.height }]}>
      <Lettered mark={mark} />
    </View>
  ),
  words: mark => <Lettered mark={mark} colour={colourOf(mark, mapColours.sign)} style={styles.haloed} />,
  plate: mark => (
    <Disc mark={mark} colour={colourOf(mark)} style={styles.plate}>
      <Lettered mark={mark} />
    </Disc>
  ),
  road: mark => <Lettered mark={mark} colour={colours.muted} style={styles.haloed} />,
  pin: mark => (
    <Disc mark={mark} colour={colourOf(mark)}>
      {iconOf(mark, mark.width * 0.6)}
    </Disc>
  ),
  count: mark => (
    <Disc mark={mark} colour={colourOf(mark, colours.brand)}>
      {mark.category ? iconOf(mark, 18) : null}
      <Lettered mark={mark} />
    </Disc>
  ),
  closure: mark => (
    <Disc mark={mark} colour={mapColours.closed} style={styles.closure}>
      <Icon name="cancel" size={20} colour={colours.ink} />
    </Disc>
  ),
  door: mark => (
    <Disc mark={mark} colour={colours.card} style={styles.door}>
      <Icon name={mark.door.kind === "lift" ? "elevator-passenger" : "door-open"} size={14} colour={mapColours.sign} />
    </Disc>
  ),
  arrival: mark => <Disc mark={mark} colour={colours.card} style={styles.arrival} />,
  position: mark => <Disc mark={mark} colour={mapColours.position} style={styles.position} />,
};

/** What a mark looks like, on either surface. A building's number is a dark square; a pin or a count is round. */
export const MarkFace = ({ mark }) => FACES[mark.kind](mark);

// A phone's text takes one shadow. A browser's takes several, which make a firmer edge.
const HALO = Platform.select({
  web: {
    textShadow: ["1px 1px", "-1px 1px", "1px -1px", "-1px -1px"].map(at => `${at} 1px ${mapColours.halo}`).join(),
  },
  default: { textShadowColor: mapColours.halo, textShadowRadius: 3, textShadowOffset: { width: 0, height: 0 } },
});

const styles = StyleSheet.create({
  middle: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  letters: { fontFamily: fonts.bold, textAlign: "center", includeFontPadding: false },
  haloed: { ...HALO, alignSelf: "stretch" },
  number: { borderRadius: 7, backgroundColor: mapColours.sign },
  disc: { borderRadius: radius.round, borderWidth: 2, borderColor: mapColours.halo },
  plate: { borderRadius: radius.field },
  closure: { borderColor: colours.alert, borderWidth: 1.5, borderRadius: 8 },
  door: { borderColor: mapColours.sign, borderWidth: 1 },
  arrival: { borderColor: colours.brand, borderWidth: 4 },
  position: { borderWidth: 3 },
  star: {
    position: "absolute",
    top: -5,
    right: -5,
    width: 16,
    height: 16,
    borderRadius: radius.round,
    backgroundColor: mapColours.halo,
  },
});
