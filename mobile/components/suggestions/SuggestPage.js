import { useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useSuggestion } from "../../hooks/useSuggestion.js";
import { Button } from "../common/Button.js";
import { Wrap } from "../common/Chip.js";
import { GonePage } from "../common/GonePage.js";
import { Notice } from "../common/Notice.js";
import { Page } from "../common/Page.js";
import { FormPurpose } from "./sections/FormPurpose.js";
import { SendOutcome } from "./sections/SendOutcome.js";
import { SuggestionFields } from "./sections/SuggestionFields.js";

function SuggestionForm({ asked, navigation }) {
  const form = useSuggestion(asked);
  const boxes = useRef({});
  const scroller = useRef(null);
  const { suggestion } = form;
  if (!suggestion) return <GonePage thing={asked.id ? "suggestion" : "place"} />;

  async function send() {
    Keyboard.dismiss();
    const [firstWrong] = await form.send();
    boxes.current[firstWrong]?.focus();
  }

  function remove() {
    form.remove();
    navigation.goBack();
  }

  const startAfresh = () => navigation.replace("Suggest", { ...asked, afresh: true });
  const showOutcome = () => form.outcome && scroller.current.scrollToEnd({ animated: false });

  return (
    <Page
      title={suggestion.type === "change" ? "Suggest a change" : "Suggest a new place"}
      scrolling={{ ref: scroller, onContentSizeChange: showOutcome }}
    >
      <FormPurpose suggestion={suggestion} />
      {form.resumed && (
        <Notice icon="pencil-outline" text="This is the draft that you started before.">
          <Button label="Start another" onPress={startAfresh} />
        </Notice>
      )}
      <SuggestionFields form={form} boxes={boxes.current} />
      <Button
        kind="main"
        icon="email-fast-outline"
        label={suggestion.status === "draft" ? "Send" : "Send again"}
        onPress={send}
      />
      <SendOutcome form={form} />
      {form.isKept && (
        <Wrap style={styles.extras}>
          <Button kind="quiet" icon="content-copy" label="Copy" onPress={form.copyAll} />
          <Button kind="quiet" icon="trash-can-outline" label="Delete" onPress={remove} />
        </Wrap>
      )}
    </Page>
  );
}

/** A link can give this screen another place while it is open. The form then starts again, and its draft is kept. */
export function SuggestPage({ route: { params = {} }, navigation }) {
  return <SuggestionForm key={JSON.stringify(params)} asked={params} navigation={navigation} />;
}

const styles = StyleSheet.create({
  extras: { justifyContent: "center" },
});
