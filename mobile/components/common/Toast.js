import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useMessages, useToast } from "../../hooks/useMessages.js";
import { useRoom } from "../../hooks/useRoom.js";
import { colours, radius, size, space } from "../../styles/theme.js";
import { IconButton } from "./Button.js";
import { Spoken } from "./Spoken.js";
import { Tappable } from "./Tappable.js";
import { Words } from "./Words.js";

const READING_TIME = 8000;

/** The latest short message. One with a choice, such as Undo, waits for as long as the user needs. */
export function Toast() {
  const toast = useToast();
  const { closeToast, showEarlierToast } = useMessages();
  const { tight } = useRoom();

  useEffect(() => {
    if (!toast || toast.choice) return undefined;
    const timer = setTimeout(closeToast, READING_TIME);
    return () => clearTimeout(timer);
  }, [toast, closeToast]);

  if (!toast) return null;
  const { text, choice } = toast;

  // A double tap can remove two things, so one Undo uncovers the one before it.
  function choose() {
    showEarlierToast();
    choice.onPress();
  }

  return (
    <Spoken urgent text={text} style={styles.toast}>
      <Words tone="onBrand" style={[styles.words, tight && choice ? styles.above : styles.beside]}>
        {text}
      </Words>
      {choice && (
        <Tappable label={choice.label} onPress={choose} style={styles.choice}>
          <Words tone="selected" bold>
            {choice.label}
          </Words>
        </Tappable>
      )}
      <IconButton label="Dismiss" icon="close" colour={colours.onBrand} onPress={closeToast} />
    </Spoken>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    alignSelf: "center",
    width: "94%",
    maxWidth: size.readingWidth,
    marginVertical: space.s,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.ink,
  },
  words: { paddingTop: space.m },
  beside: { flex: 1, paddingBottom: space.m },
  above: { width: "100%" },
  choice: { paddingHorizontal: space.m },
});
