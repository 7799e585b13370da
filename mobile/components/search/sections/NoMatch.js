import { useOpen } from "../../../hooks/useOpen.js";
import { Card } from "../../common/Card.js";
import { Notice } from "../../common/Notice.js";
import { SwitchboardButton } from "../../common/SwitchboardButton.js";
import { Words } from "../../common/Words.js";

/** What to do next, short enough to be seen above the keyboard. */
export function NoMatch({ query }) {
  const open = useOpen();
  const suggest = () => open("Suggest", { name: query });
  return (
    <>
      <Notice icon="map-marker-plus" title="No match — suggest a new place?" onPress={suggest} />
      <Card>
        <Words>Try the name on your letter, a test or a part of the body.</Words>
        <SwitchboardButton kind="main" />
      </Card>
    </>
  );
}
