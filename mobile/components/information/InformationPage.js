import { useContent } from "../../hooks/useContent.js";
import { useOpen } from "../../hooks/useOpen.js";
import { Button } from "../common/Button.js";
import { Page } from "../common/Page.js";
import { Words } from "../common/Words.js";
import { Privacy } from "./sections/Privacy.js";
import { Updates } from "./sections/Updates.js";

export function InformationPage() {
  const { aboutText, credit } = useContent();
  const open = useOpen();
  return (
    <Page title="Information">
      {Boolean(aboutText) && <Words>{aboutText}</Words>}
      <Button kind="main" icon="map-marker-plus" label="Suggest a new place" onPress={() => open("Suggest")} />
      <Button icon="pencil-outline" label="My suggestions" onPress={() => open("Suggestions")} />
      <Updates />
      <Privacy />
      {Boolean(credit) && <Words tone="muted">{credit}</Words>}
    </Page>
  );
}
