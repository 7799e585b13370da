import { StyleSheet } from "react-native";
import { useTextScale } from "../../styles/textSize";
import { colours, floating, radius, size, space } from "../../styles/theme.js";
import { Icon, SpareIcon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

/**
 * A button with words. `kind` is "main" (one a screen), "plain" or "quiet". `spoken` is a fuller name for screen
 * readers, and must contain the label.
 */
export function Button({ label, spoken, icon, kind = "plain", style, ...rest }) {
  const tone = kind === "main" ? "onBrand" : "brand";
  const dress = [styles.button, kind === "main" && styles.main, kind === "plain" && styles.plain, style];
  return (
    <Tappable label={spoken ?? label} style={dress} {...rest}>
      {icon && <SpareIcon beside={label} name={icon} colour={colours[tone]} />}
      <Words size={kind === "main" ? "lead" : "body"} tone={tone} bold centred style={styles.words}>
        {label}
      </Words>
    </Tappable>
  );
}

const ICON_SIZE = { usual: 26, most: 34 };

/** A round button with an icon alone, which grows with the text. `raised` is for one that lies on a map or a photo. */
export function IconButton({ icon, colour, raised, style, ...rest }) {
  const iconSize = Math.min(ICON_SIZE.usual * useTextScale(), ICON_SIZE.most);
  return (
    <Tappable style={[styles.round, raised && styles.raised, style]} {...rest}>
      <Icon name={icon} colour={colour} size={iconSize} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    maxWidth: "100%",
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: size.pill / 2,
  },
  main: { minHeight: size.pill, backgroundColor: colours.brand },
  plain: { backgroundColor: colours.card, borderWidth: 1.5, borderColor: colours.brand },
  words: { flexShrink: 1 },
  round: { alignItems: "center", borderRadius: radius.round },
  raised: { ...floating, backgroundColor: colours.card },
});
