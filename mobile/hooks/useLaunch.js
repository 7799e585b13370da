import { createContext, useContext, useEffect, useState } from "react";
import { launch } from "../services/launch.js";
import { hideSplash } from "../services/splash.js";

export const Launched = createContext(null);

/** Launches the app, and gives what `Launched` is to provide: null until it is ready. */
export function useLaunch() {
  const [launched, setLaunched] = useState(null);
  useEffect(() => {
    launch().then(setLaunched);
  }, []);
  useEffect(() => {
    if (launched) hideSplash();
  }, [launched]);
  return launched;
}

/** This run's { guide, records, locale, clock, network, messages }, for other hooks. */
export const useLaunched = () => useContext(Launched);
