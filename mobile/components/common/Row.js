import { StyleSheet, View } from "react-native";
import { useTextScale } from "../../styles/textSize";
import { colours, radius, space } from "../../styles/theme.js";
import { Badge, Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

const LARGE_TEXT = 1.4;

/**
 * The row that lists are made of: a badge (by `category` or `icon`), a title, and `lines` beneath it.
 * - With `onPress` it is a button, named by its words. Give `label` when the title or a line is not a plain string.
 * - `mark` is an icon at its end, and `children` are buttons of their own beside it.
 * - `prose` sets the lines at reading size.
 * With large text the words take the whole width: the badge goes, and the buttons move below.
 */
export function Row({ category, icon, title, lines = [], prose, label, mark, onPress, children, ...rest }) {
  const large = useTextScale() >= LARGE_TEXT;
  const given = lines.filter(Boolean);
  const Body = onPress ? Tappable : View;
  const asButton = onPress && { onPress, label: label ?? [title, ...given].join(", ") };

  return (
    <View style={!large && styles.beside}>
      <Body style={[styles.body, !large && styles.fill, prose && styles.fromTop]} {...asButton} {...rest}>
        {!large && Boolean(category || icon) && <Badge category={category} icon={icon} />}
        <View style={[styles.fill, prose && styles.paragraphs]}>
          <Words size="lead">{title}</Words>
          {given.map((line, index) => (
            <Words key={index} size={prose ? "body" : "small"} tone="muted">
              {line}
            </Words>
          ))}
        </View>
        {mark && (
          <View style={styles.mark}>
            <Icon name={mark} colour={colours.muted} size={22} />
          </View>
        )}
      </Body>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center" },
  body: { flexDirection: "row", alignItems: "center", gap: space.m, padding: space.m, borderRadius: radius.card },
  fill: { flex: 1 },
  fromTop: { alignItems: "flex-start" },
  paragraphs: { alignSelf: "center", gap: 2 },
  mark: { alignSelf: "center" },
  buttons: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", marginLeft: -space.xs },
});
