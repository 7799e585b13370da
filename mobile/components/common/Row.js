import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOpenBeside } from "../../hooks/useBeside.js";
import { useRoom } from "../../hooks/useRoom.js";
import { colours, radius, space } from "../../styles/theme.js";
import { Badge, Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

/** The letters that no longer fit on a small phone, by the number of buttons beside them. */
const TOO_LONG_A_WORD = [18, 18, 13, 1];

/**
 * The row that lists are made of: a badge (by `category` or `icon`), a title, and `lines` beneath it.
 * - With `onPress` it is a button, named by its words. Give `label` when the title or a line is not a plain string.
 * - `mark` is an icon at its end, and `children` are buttons of their own beside it.
 * - `below` runs the whole width beneath it.
 * - `prose` is for lines that are paragraphs.
 * - `opens` is the [screen, id] that it leads to, by which it is marked while a tablet shows that beside it.
 * As room for the words runs out, first the badge goes, and then the buttons move below.
 */
export function Row({
  category,
  icon,
  title,
  lines = [],
  prose,
  label,
  mark,
  below,
  opens = [],
  onPress,
  children,
  ...rest
}) {
  const given = lines.filter(Boolean);
  const name = label ?? [title, ...given].join(", ");
  const { narrow, tight } = useRoom(name, TOO_LONG_A_WORD[Children.toArray(children).length]);
  const hasBadge = Boolean(category || icon) && !(children ? narrow : tight);
  const isOpen = useIsOpenBeside(...opens);
  const Body = onPress ? Tappable : View;
  const asButton = onPress && { onPress, label: name };

  return (
    <View style={isOpen && styles.open}>
      <View style={!tight && styles.beside}>
        <Body
          style={[styles.body, !tight && styles.fill, prose && styles.fromTop, children && styles.byButtons]}
          {...asButton}
          {...rest}
        >
          {hasBadge && <Badge category={category} icon={icon} />}
          <View style={[styles.fill, prose && styles.paragraphs]}>
            <Words size="lead">{title}</Words>
            {given.map((line, index) => (
              <Words key={index} tone="muted">
                {line}
              </Words>
            ))}
          </View>
          {mark && !tight && (
            <View style={styles.mark}>
              <Icon name={mark} colour={colours.muted} size={22} />
            </View>
          )}
        </Body>
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", alignItems: "center" },
  body: { flexDirection: "row", alignItems: "center", gap: space.m, padding: space.m, borderRadius: radius.card },
  open: { borderRadius: radius.card - 1, backgroundColor: colours.brandWash },
  fill: { flex: 1 },
  byButtons: { paddingRight: space.s },
  fromTop: { alignItems: "flex-start" },
  paragraphs: { alignSelf: "center", gap: 2 },
  mark: { alignSelf: "center" },
  buttons: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
});
