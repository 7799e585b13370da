import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { carded, colours, space } from "../../styles/theme.js";
import { Heading } from "./Words.js";

/** A white card with room around what it holds. */
export function Card({ style, ...rest }) {
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

/** A card of rows with a line between them. With no rows there is no card. */
export function RowCard({ children, style }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </View>
      ))}
    </View>
  );
}

/** A heading and what it heads. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: carded,
  padded: { padding: space.l, gap: space.s },
  divider: { height: 1, marginHorizontal: space.l, backgroundColor: colours.line },
  section: { gap: space.s, marginTop: space.xs },
});
