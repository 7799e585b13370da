import { useState } from "react";
import { outcomeWords, succeeded } from "../../../../core/updates/outcomeWords.js";
import { campusMomentText } from "../../../../core/words/campusTime.js";
import { useContent } from "../../../hooks/useContent.js";
import { useLocale } from "../../../hooks/useLocale.js";
import { useRecord } from "../../../hooks/useRecord.js";
import { useRequestedUpdate } from "../../../hooks/useUpdates.js";
import { Button } from "../../common/Button.js";
import { RowCard, Section } from "../../common/Card.js";
import { Notice } from "../../common/Notice.js";
import { Row } from "../../common/Row.js";

export function Updates() {
  const content = useContent();
  const { version, publishedAt } = content;
  const locale = useLocale();
  const [syncState] = useRecord("syncState");
  const [result, setResult] = useState(null);
  const { checking, request } = useRequestedUpdate(setResult);

  const when = instant => campusMomentText(content, Date.parse(instant), locale);

  return (
    <Section title="This guide">
      <RowCard>
        <Row
          prose
          icon="book-open-outline"
          title={`Content version ${version}`}
          lines={[`Published ${when(publishedAt)}`]}
        />
        <Row
          prose
          icon="sync"
          title="Last sync"
          lines={[syncState?.lastSuccessAt ? when(syncState.lastSuccessAt) : "Not yet"]}
        />
      </RowCard>
      <Button
        icon="refresh"
        label={checking ? "Checking…" : "Check for updates"}
        aria-busy={checking}
        onPress={request}
      />
      {result && !checking && <Notice spoken tone={succeeded(result) ? "good" : "error"} text={outcomeWords(result)} />}
    </Section>
  );
}
