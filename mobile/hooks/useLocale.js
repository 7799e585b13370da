import { useLaunched } from "./useLaunch.js";

/** The device's locale, as core's wording takes it. */
export const useLocale = () => useLaunched().locale;
