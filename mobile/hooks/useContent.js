import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { holdImages } from "../services/guide/holdImages";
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

/** Keeps every image ready to show offline. The app's root calls it once. */
export function useHeldImages() {
  const edition = useEdition();
  useEffect(() => void holdImages(edition), [edition]);
}

/** In the content team's preview, { problems }; otherwise undefined. */
export const usePreview = () => hostingPage.preview;
