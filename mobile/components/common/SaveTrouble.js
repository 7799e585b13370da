import { StyleSheet } from "react-native";
import { useSaveTrouble } from "../../hooks/useSaveTrouble.js";
import { space } from "../../styles/theme.js";
import { Button } from "./Button.js";
import { Notice } from "./Notice.js";

const WORDING = {
  unsaved: { title: "Not saved yet", text: "This device may be full. Free some space.", button: "Try again" },
  unread: { title: "Your saved things could not be read", text: "They are still on this device.", button: "Try again" },
  setAside: {
    title: "Something that you saved was damaged",
    text: "It was set aside. The rest is safe.",
    button: "OK",
  },
};

/** Shows, on every screen and for as long as it lasts, that the device would not read or write the user's records. */
export function SaveTrouble() {
  const { trouble, answer } = useSaveTrouble();
  if (!trouble) return null;
  const { title, text, button } = WORDING[trouble];
  return (
    <Notice tone="error" title={title} text={text} style={styles.band}>
      <Button label={button} onPress={answer} style={styles.button} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  band: { margin: space.s },
  button: { alignSelf: "flex-start" },
});
