import { suggestionName } from "../../../core/suggestions/email.js";
import { STATUS_LABELS } from "../../../core/suggestions/suggestions.js";
import { campusDateText } from "../../../core/words/campusTime.js";
import { dotted } from "../../../core/words/phrases.js";
import { useContent } from "../../hooks/useContent.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOpen } from "../../hooks/useOpen.js";
import { useRecord } from "../../hooks/useRecord.js";
import { Button } from "../common/Button.js";
import { RowCard } from "../common/Card.js";
import { ListPage } from "../common/ListPage.js";
import { Row } from "../common/Row.js";

const ICONS = { draft: "pencil-outline", handedToMail: "email-check-outline", cancelled: "email-remove-outline" };

export function MySuggestionsPage() {
  const content = useContent();
  const locale = useLocale();
  const open = useOpen();
  const [suggestions] = useRecord("suggestions");

  const show = suggestion => (
    <RowCard>
      <Row
        icon={ICONS[suggestion.status]}
        title={suggestionName(content, suggestion) || "No name yet"}
        lines={[
          dotted(
            suggestion.type === "change" ? "Change" : "New place",
            campusDateText(content, Date.parse(suggestion.createdAt), locale)
          ),
          STATUS_LABELS[suggestion.status],
        ]}
        mark="chevron-right"
        opens={["Suggest", suggestion.id]}
        onPress={() => open("Suggest", { id: suggestion.id })}
      />
    </RowCard>
  );

  const empty = {
    icon: "pencil-outline",
    title: "No suggestions yet",
    text: "If something is wrong, tap Suggest change on that place's page.",
    children: <Button label="Suggest a new place" onPress={() => open("Suggest")} />,
  };
  return <ListPage title="My suggestions" items={suggestions} show={show} empty={empty} />;
}
