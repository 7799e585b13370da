import { useLayoutEffect, useState } from "react";
import { watchNetwork } from "../services/network.js";

export { recheckNetwork } from "../services/network.js";

/** False when the device is known to have no network. */
export function useOnline() {
  const [online, setOnline] = useState(true);
  useLayoutEffect(() => watchNetwork(setOnline), []);
  return online;
}
