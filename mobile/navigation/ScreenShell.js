import { FocusMarks, useFocusMarks } from "../hooks/useFocus.js";
import { Opener, useOpener } from "../hooks/useOpen.js";
import { CrashGuard } from "./CrashGuard.js";

/** What every screen is wrapped in. */
export function ScreenShell({ navigation, route, children }) {
  return (
    <FocusMarks value={useFocusMarks(navigation, route.key)}>
      <Opener value={useOpener(navigation, route.key)}>
        <CrashGuard params={route.params}>{children}</CrashGuard>
      </Opener>
    </FocusMarks>
  );
}
