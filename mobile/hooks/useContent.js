import { useMemo } from "react";
import { useStore } from "zustand";
import { hostingPage } from "../services/hostingPage";
import { useLaunched } from "./useLaunch.js";

const useEdition = () => useStore(useLaunched().guide.store, state => state.edition);

/** The campus's content. An update replaces it whole. */
export const useContent = () => useEdition().content;

/** Where an image that the content names is on this device, or null. */
export function useImageSource(path) {
  const edition = useEdition();
  return useMemo(() => (path && edition.imageSource(path)) || null, [edition, path]);
}

/** In the content team's preview, { problems }; otherwise undefined. */
export const usePreview = () => hostingPage.preview;
