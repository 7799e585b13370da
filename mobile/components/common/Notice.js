import { StyleSheet, View } from "react-native";
import { useRoom } from "../../hooks/useRoom.js";
import { colours, radius, space } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Spoken } from "./Spoken.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

const TONES = {
  alert: { icon: "bell", colour: colours.alert, backgroundColor: colours.alertWash, borderColor: colours.alertLine },
  info: { icon: "information-outline", colour: colours.brand, backgroundColor: colours.brandWash },
  good: { icon: "check-circle", colour: colours.good, backgroundColor: colours.goodWash },
  error: { icon: "alert-circle", colour: colours.error, backgroundColor: colours.errorWash },
};

/**
 * A tinted band with a bold `title`, a `text` or both, and any buttons as children. With `onPress` it is itself a
 * button. An error is read out as it appears, and so is anything `spoken`. Large words go below the icons.
 */
export function Notice({ tone = "info", icon, title, text, spoken = tone === "error", onPress, style, children }) {
  const { colour, backgroundColor, borderColor = backgroundColor } = TONES[tone];
  const said = [title, text].filter(Boolean).join(". ");
  const { tight } = useRoom(said);
  const dress = [styles.band, tight ? styles.stacked : styles.beside, { backgroundColor, borderColor }, style];

  const inside = (
    <>
      <Icon name={icon ?? TONES[tone].icon} colour={colour} />
      <View style={[styles.words, !tight && styles.fill]}>
        {Boolean(title) && <Words bold>{title}</Words>}
        {Boolean(text) && <Words>{text}</Words>}
        {children}
      </View>
      {onPress && (
        <View style={tight && styles.corner}>
          <Icon name="chevron-right" colour={colour} />
        </View>
      )}
    </>
  );

  if (onPress)
    return (
      <Tappable label={said} onPress={onPress} style={dress}>
        {inside}
      </Tappable>
    );
  if (spoken)
    return (
      <Spoken urgent text={said} style={dress}>
        {inside}
      </Spoken>
    );
  return <View style={dress}>{inside}</View>;
}

const styles = StyleSheet.create({
  band: { paddingVertical: 14, borderRadius: radius.card, borderWidth: 1 },
  beside: { flexDirection: "row", alignItems: "flex-start", gap: space.m, paddingHorizontal: space.l },
  stacked: { paddingHorizontal: space.m },
  corner: { position: "absolute", top: 14, right: space.m },
  words: { gap: space.xs },
  fill: { flex: 1 },
});
