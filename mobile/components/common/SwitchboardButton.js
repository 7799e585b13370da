import { switchboardOf } from "../../../core/content/switchboard.js";
import { useContent } from "../../hooks/useContent.js";
import { useReachOut } from "../../hooks/useReachOut.js";
import { Button } from "./Button.js";

/** Calls the switchboard. A campus that lists none has no such button. */
export function SwitchboardButton(props) {
  const phone = switchboardOf(useContent());
  const { call } = useReachOut();
  return phone && <Button label="Call the switchboard" icon="phone" onPress={() => call(phone)} {...props} />;
}
