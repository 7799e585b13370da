import { useOpen } from "../../hooks/useOpen.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { Page } from "./Page.js";
import { SwitchboardButton } from "./SwitchboardButton.js";

/** What an old link leads to, and what an open screen becomes when an update removes its `thing`. */
export function GonePage({ thing }) {
  const open = useOpen();
  return (
    <Page title="No longer listed">
      <EmptyState icon="map-marker-question-outline" title={`This ${thing} is not in the guide now.`}>
        <Button kind="main" label="Search the guide" icon="magnify" onPress={() => open("Search", { typing: true })} />
        <SwitchboardButton />
      </EmptyState>
    </Page>
  );
}
