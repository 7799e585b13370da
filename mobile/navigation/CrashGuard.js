import { ErrorBoundary } from "react-error-boundary";
import { Button } from "../components/common/Button.js";
import { EmergencyLink } from "../components/common/EmergencyLink.js";
import { Notice } from "../components/common/Notice.js";
import { Page } from "../components/common/Page.js";
import { SwitchboardButton } from "../components/common/SwitchboardButton.js";
import { useStartAgain } from "../hooks/useStartAgain.js";

function Apology({ resetErrorBoundary }) {
  const startAgain = useStartAgain();
  return (
    <Page title="Something went wrong">
      <Notice tone="error" text="This screen could not be shown. Nothing that you saved is lost." />
      <Button kind="main" label="Try again" onPress={() => resetErrorBoundary()} />
      <Button icon="home-outline" label="Start again from Home" onPress={startAgain} />
      <SwitchboardButton />
      <EmergencyLink />
    </Page>
  );
}

/** Keeps a crash inside its own screen, so that Back and the tabs still work. With new `params` it tries again. */
export const CrashGuard = ({ params, children }) => (
  <ErrorBoundary FallbackComponent={Apology} resetKeys={[params]}>
    {children}
  </ErrorBoundary>
);
