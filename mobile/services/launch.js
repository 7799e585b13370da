import { createStore } from "zustand/vanilla";
import { loadFonts } from "./fonts.js";
import { openGuide } from "./guide/openGuide.js";
import { hostingPage } from "./hostingPage";
import { deviceLocale } from "./locale.js";
import { openRecords } from "./records.js";

/** Opens all that one run of the app holds. It needs no network, and does not fail. */
export async function launch() {
  // Previews of different campuses share one address, and so one browser storage.
  const keyPrefix = hostingPage.preview ? `preview/${hostingPage.preview.content.campusId}` : "records";
  const [guide, records] = await Promise.all([openGuide(), openRecords(keyPrefix), loadFonts()]);
  return {
    guide,
    records,
    locale: deviceLocale(),
    clock: createStore(() => ({ now: Date.now() })),
    network: createStore(() => ({ online: true })),
    messages: createStore(() => ({ toast: null, question: null })),
  };
}
