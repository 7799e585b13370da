import { Platform, StyleSheet, TextInput, View } from "react-native";
import { lettering } from "../../styles/lettering.js";
import { colours, radius, size, space } from "../../styles/theme.js";
import { Icon } from "./Icon.js";
import { Spoken } from "./Spoken.js";
import { Words } from "./Words.js";

/** Props of every text box. Enter puts a phone's keyboard away, but in a browser it would only drop the focus. */
export const textBox = { placeholderTextColor: colours.muted, ...Platform.select({ web: { blurOnSubmit: false } }) };

/** What is wrong with the answer above it. */
export function FieldError({ text }) {
  if (!text) return null;
  return (
    <Spoken urgent text={text} style={styles.error}>
      <Icon name="alert-circle" colour={colours.error} size={22} />
      <Words tone="error" bold style={styles.errorWords}>
        {text}
      </Words>
    </Spoken>
  );
}

/** A text box with its label, hint and error. Other props go to the box. */
export function Field({ label, hint, error, style, ...box }) {
  return (
    <View style={[styles.field, style]}>
      <Words bold>{label}</Words>
      {Boolean(hint) && <Words tone="muted">{hint}</Words>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...textBox}
        style={[lettering.lead, styles.box, box.multiline && styles.tall, Boolean(error) && styles.wrong]}
        {...box}
      />
      <FieldError text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: size.target + space.xs,
    padding: space.m,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colours.fieldLine,
    backgroundColor: colours.card,
  },
  tall: { minHeight: 132, textAlignVertical: "top" },
  wrong: { borderColor: colours.error, borderWidth: 2 },
  error: { flexDirection: "row", gap: 6 },
  errorWords: { flex: 1 },
});
