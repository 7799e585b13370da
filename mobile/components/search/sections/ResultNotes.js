import { StyleSheet } from "react-native";
import { ignoredText } from "../../../../core/search/explain.js";
import { counted } from "../../../../core/words/phrases.js";
import { space } from "../../../styles/theme.js";
import { EmergencyLink } from "../../common/EmergencyLink.js";
import { Notice } from "../../common/Notice.js";
import { Spoken } from "../../common/Spoken.js";
import { Words } from "../../common/Words.js";
import { EmergencyCall } from "../../emergency/sections/EmergencyCall.js";

/** What comes above the results, and is read out: the Emergency card, any words left out, and how many there are. */
export function ResultNotes({ results: { emergency, ignored }, sections }) {
  const total = sections.reduce((sum, { entries }) => sum + entries.length, 0);
  const count = total > 0 ? counted(total, "result") : "No results";
  const leftOut = ignored.length > 0 && ignoredText(ignored);
  const said = [emergency && "Emergency help is at the top", count, leftOut].filter(Boolean).join(". ");

  return (
    <Spoken text={said} style={styles.notes}>
      {emergency && <EmergencyCall />}
      {emergency && <EmergencyLink />}
      {leftOut && (
        <Notice
          tone="alert"
          icon="alert-outline"
          title={leftOut}
          text="If that is on your letter, check it. It may be another hospital."
        />
      )}
      <Words tone="muted" style={styles.count}>
        {count}
      </Words>
    </Spoken>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.s },
  count: { marginBottom: -space.s },
});
