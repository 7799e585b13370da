import { useContent } from "../../../hooks/useContent.js";
import { Button } from "../../common/Button.js";
import { Notice } from "../../common/Notice.js";

// The app cannot know that an email was really sent, so it never says so.
const NOTICES = {
  handedToMail: {
    tone: "good",
    title: "Handed to your mail app",
    text: "Thank you. It reaches the team once your mail app sends it.",
  },
  cancelled: { title: "Not sent", text: "It is kept in My suggestions." },
  noAddress: { tone: "error", title: "This guide has no address for suggestions", text: "It is kept as a draft." },
};

/** What came of tapping Send. */
export function SendOutcome({ form: { outcome, sendByOtherApp } }) {
  const { suggestionEmail } = useContent();
  if (outcome !== "noAccount") return outcome && <Notice spoken {...NOTICES[outcome]} />;
  return (
    <Notice
      tone="error"
      title="No email account on this device"
      text={`It is kept as a draft. Try another mail app, or copy it and send it to ${suggestionEmail}.`}
    >
      <Button label="Try another mail app" onPress={sendByOtherApp} />
    </Notice>
  );
}
