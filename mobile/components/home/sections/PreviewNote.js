import { counted } from "../../../../core/words/phrases.js";
import { usePreview } from "../../../hooks/useContent.js";
import { Notice } from "../../common/Notice.js";

/** Warns the content team that what they are previewing could not be published. */
export function PreviewNote() {
  const problems = usePreview()?.problems;
  if (!problems) return null;
  return (
    <Notice
      tone="error"
      title={`Preview: ${counted(problems, "error")} to mend before publishing`}
      text="Rows with errors are left out. Run campus-guide check to see them."
    />
  );
}
