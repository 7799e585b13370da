import { useOpen } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";
import { EmptyState } from "../../common/EmptyState.js";

export function NoVisits() {
  const open = useOpen();
  return (
    <EmptyState
      icon="calendar-plus"
      title="No visit planned"
      text="Open the place on your letter, then tap Plan a visit."
    >
      <Button kind="main" icon="magnify" label="Find the place" onPress={() => open("Search", { typing: true })} />
    </EmptyState>
  );
}
