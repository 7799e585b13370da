import { Modal, ScrollView, StyleSheet } from "react-native";
import { ANY_WAY_UP } from "../../constants/dialogs.js";
import { useMessages, useQuestion } from "../../hooks/useMessages.js";
import { colours, space } from "../../styles/theme.js";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { Heading, Words } from "./Words.js";

/** The app's one dialog. Its first choice is the main one, but the focus starts on its title, where Enter is safe. */
export function Question() {
  const question = useQuestion();
  const { closeQuestion } = useMessages();
  if (!question) return null;

  const { title, text, choices, closeLabel = "Cancel" } = question;
  const choosing = choice => () => {
    closeQuestion();
    choice.onPress();
  };

  return (
    <Modal transparent aria-label={title} supportedOrientations={ANY_WAY_UP} onRequestClose={closeQuestion}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle} keyboardShouldPersistTaps="handled">
        <Card style={styles.dialog}>
          <Heading size="title" tabIndex={-1}>
            {title}
          </Heading>
          {Boolean(text) && <Words selectable>{text}</Words>}
          {choices.map((choice, index) => (
            <Button
              key={choice.label}
              kind={index ? "plain" : "main"}
              label={choice.label}
              onPress={choosing(choice)}
            />
          ))}
          <Button kind="quiet" label={closeLabel} onPress={closeQuestion} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colours.scrim },
  middle: {
    flexGrow: 1,
    justifyContent: "center",
    alignItems: "center",
    paddingHorizontal: space.l,
    paddingVertical: 56,
  },
  dialog: { width: "100%", maxWidth: 440, gap: space.m, padding: 20 },
});
