import { useOpen } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";

/** No list of phrases catches every emergency, so this ends every page of results. */
export function UrgentHelpLink() {
  const open = useOpen();
  return <Button kind="quiet" label="Need urgent help?" onPress={() => open("Emergency")} />;
}
