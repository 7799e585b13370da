import { noWalkWords } from "../../../../core/routes/walkWords.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";
import { Notice } from "../../common/Notice.js";
import { Page } from "../../common/Page.js";
import { SwitchboardButton } from "../../common/SwitchboardButton.js";
import { Destination } from "./Destination.js";

/** Only a link leads here: a campus with no paths has no Directions buttons. */
export function NoPaths({ to }) {
  const open = useOpen();
  return (
    <Page title="Directions">
      <Notice {...noWalkWords({ reason: "noPaths", doors: [] })} />
      {to && <Destination spot={to} />}
      <Button
        kind="main"
        icon="map-outline"
        label={to ? "Show on map" : "Campus Map"}
        onPress={() => open("Map", { show: to?.ref })}
      />
      <SwitchboardButton />
    </Page>
  );
}
