import { useCallback } from "react";
import { createStore, useStore } from "zustand";
import { oncePer } from "../../core/content/oncePer.js";
import { groundSheet, looseSheet, planSheet } from "../../core/map/sheet.js";
import { hasStreetMap } from "../services/streetMap.js";
import { useContent } from "./useContent.js";
import { useLaunched } from "./useLaunch.js";
import { useMessages } from "./useMessages.js";
import { useOnline } from "./useOnline.js";

const SHEETS = { street: groundSheet, plan: planSheet, picture: looseSheet };
const choiceDuring = oncePer(() => createStore(() => ({ wanted: "street" })));

/**
 * Which surface maps are drawn on, and the `choices` on offer. The choice holds for every map until the app ends. An
 * untied "picture" can show nothing but itself, so it is used only where the map is there for `browsing`.
 */
export function useMapSurface(browsing) {
  const content = useContent();
  const online = useOnline();
  const { tell } = useMessages();
  const choice = choiceDuring(useLaunched());
  const { wanted } = useStore(choice);

  const untied = looseSheet(content) !== null;
  const usable = { street: hasStreetMap() && online, picture: untied && browsing };
  const otherwise = untied && usable.street ? "street" : "plan";
  const surface = usable[wanted] ? wanted : otherwise;

  const choices = [
    hasStreetMap() && (online || !untied) && { id: "street", label: "Street map" },
    (!untied || !usable.street) && { id: "plan", label: untied ? "Outlines" : "Site plan" },
    untied && { id: "picture", label: "Site plan" },
  ].filter(Boolean);

  function choose(id) {
    if (id === "street" && !online) tell("The street map needs an internet connection");
    choice.setState({ wanted: id });
  }

  const leavePicture = useCallback(() => {
    if (choice.getState().wanted === "picture") choice.setState({ wanted: "street" });
  }, [choice]);

  return { surface, sheet: SHEETS[surface](content), choices, choose, leavePicture };
}
