import { byId } from "../../../core/content/lookup.js";
import { stopSpot } from "../../../core/content/spots.js";
import { hasWalks } from "../../../core/routes/network.js";
import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { Button } from "../common/Button.js";
import { GonePage } from "../common/GonePage.js";
import { Page } from "../common/Page.js";
import { StopCard } from "./elements/StopCard.js";

export function StopPage({ route }) {
  const content = useContent();
  const open = useOpen();
  const stop = byId(content.transport, route.params.id);
  if (!stop) return <GonePage thing="stop" />;

  const { ref } = stopSpot(stop);
  return (
    <Page title={stop.stopName}>
      <StopCard stop={stop} />
      {hasWalks(content) && (
        <>
          <Button
            kind="main"
            icon="walk"
            label="Directions to this stop"
            onPress={() => open("Directions", { to: ref })}
          />
          <Button label="Directions from this stop" onPress={() => open("Directions", { from: ref })} />
        </>
      )}
    </Page>
  );
}
