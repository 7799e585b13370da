import { useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { LONGEST_QUERY } from "../../../../core/search/search.js";
import { lettering } from "../../../styles/lettering.js";
import { useTextScale } from "../../../styles/textSize";
import { colours, size, space } from "../../../styles/theme.js";
import { IconButton } from "../../common/Button.js";
import { textBox } from "../../common/Field.js";
import { Icon } from "../../common/Icon.js";

/** The pill that is typed in. `searching` comes from useSearch, and `leading` is a button in the magnifier's place. */
export function QueryField({ label, searching, leading, ref, ...rest }) {
  const box = useRef(null);
  const [focused, setFocused] = useState(false);
  const labelFits = useTextScale() <= 1.25;
  useImperativeHandle(ref, () => box.current);

  function clear() {
    searching.replace("");
    box.current.focus();
  }

  return (
    <View role={Platform.select({ web: "search" })} style={styles.column}>
      <View style={[styles.pill, focused && styles.focused]}>
        <View style={styles.leading}>{leading ?? <Icon name="magnify" size={26} />}</View>
        <TextInput
          ref={box}
          role="searchbox"
          aria-label={label}
          placeholder={labelFits ? label : "Search"}
          {...textBox}
          value={searching.text}
          onChangeText={searching.type}
          onSubmitEditing={searching.settle}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={LONGEST_QUERY}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          style={[lettering.lead, styles.box]}
          {...rest}
        />
        {searching.text !== "" && (
          <IconButton label="Clear the search" icon="close-circle" colour={colours.muted} onPress={clear} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: size.readingWidth,
    alignSelf: "center",
    paddingHorizontal: space.l,
    paddingTop: space.m,
    paddingBottom: space.s,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.pill,
    paddingHorizontal: 2,
    borderRadius: size.pill / 2,
    borderWidth: 1.5,
    borderColor: colours.fieldLine,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.brand, boxShadow: `0 0 0 1.5px ${colours.brand}` },
  leading: { minWidth: size.target, alignItems: "center" },
  // The pill shows the focus, so the box inside it has no ring of its own.
  box: { flex: 1, minWidth: 0, alignSelf: "stretch", outlineStyle: "solid", outlineWidth: 0 },
});
