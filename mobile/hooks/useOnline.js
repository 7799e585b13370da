import { useLayoutEffect } from "react";
import { useStore } from "zustand";
import { watchNetwork } from "../services/network.js";
import { useLaunched } from "./useLaunch.js";

export { recheckNetwork } from "../services/network.js";

/** False when the device is known to have no network. */
export const useOnline = () => useStore(useLaunched().network, state => state.online);

/** Keeps `useOnline` true to the device. The app's root calls it once. */
export function useNetworkWatch() {
  const { network } = useLaunched();
  useLayoutEffect(() => watchNetwork(online => network.setState({ online })), [network]);
}
