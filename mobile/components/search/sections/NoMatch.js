import { useOpen } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";
import { EmptyState } from "../../common/EmptyState.js";
import { SwitchboardButton } from "../../common/SwitchboardButton.js";

export function NoMatch({ query }) {
  const open = useOpen();
  return (
    <EmptyState icon="magnify" title="Try another word" text="Use the name on your letter, or a part of the body.">
      <Button kind="main" label="No match — suggest a new place?" onPress={() => open("Suggest", { name: query })} />
      <SwitchboardButton />
    </EmptyState>
  );
}
