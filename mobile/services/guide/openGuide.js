import { createStore } from "zustand/vanilla";
import { UpdateFault } from "../../../core/updates/UpdateFault.js";
import { hostAddress } from "../../api/hostAddress.js";
import { hostingPage } from "../hostingPage";
import { latestEdition } from "./latestEdition.js";
import { newestEdition } from "./storedEditions.js";

const previewEdition = ({ content }) => ({ content, imageSource: path => ({ uri: hostAddress(path) }) });

/**
 * Opens the newest whole edition on the device. `store` holds { edition }, and `check` brings it up to date with the
 * host and resolves to { outcome, version }.
 */
export async function openGuide() {
  const { preview } = hostingPage;
  const first = preview ? previewEdition(preview) : await newestEdition();
  const store = createStore(() => ({ edition: first }));

  async function update() {
    const current = store.getState().edition;
    try {
      const edition = preview ? current : await latestEdition(current);
      store.setState({ edition });
      return { outcome: edition === current ? "upToDate" : "updated", version: edition.content.version };
    } catch (error) {
      // All that comes from the host is checked, so any other failure is the device's own storage.
      return { outcome: error instanceof UpdateFault ? error.reason : "noRoom", version: current.content.version };
    }
  }

  // Checks never overlap. Triggers that come during one share a single check after it, since they may know of more.
  let latest = Promise.resolve();
  let waiting = false;
  function check() {
    if (!waiting) {
      waiting = true;
      latest = latest.then(() => {
        waiting = false;
        return update();
      });
    }
    return latest;
  }

  return { store, check };
}
