import { hasWalks } from "../../../../core/routes/network.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";
import { Wrap } from "../../common/Chip.js";
import { Spoken } from "../../common/Spoken.js";
import { Words } from "../../common/Words.js";
import { PanelCard } from "./MapPanel.js";

/** Says where the user is, or why it cannot and what works without it. `to` is the ref of any spot being shown. */
export function PositionCard({ mine: { status, position, message, accuracyText, stop, openPermissions }, to }) {
  const content = useContent();
  const open = useOpen();
  const troubled = status !== "finding" && status !== "found";

  const fromHere = position && hasWalks(content) && (
    <Button label="Directions from here" icon="walk" onPress={() => open("Directions", { to, here: position })} />
  );
  const otherWays = troubled && (
    <Wrap>
      {status === "far" && <Button label="Getting Here" icon="car" onPress={() => open("GettingHere")} />}
      {hasWalks(content) && <Button label="Choose a start" icon="walk" onPress={() => open("Directions", { to })} />}
      {status === "denied" && openPermissions && <Button label="Settings" icon="cog" onPress={openPermissions} />}
    </Wrap>
  );

  return (
    <PanelCard closeLabel="Stop showing my position" onClose={stop} buttons={fromHere || otherWays}>
      <Spoken text={message}>
        <Words>{troubled ? `${message} The map still works.` : message}</Words>
      </Spoken>
      {accuracyText && <Words tone="muted">{accuracyText}</Words>}
    </PanelCard>
  );
}
