import { getCalendars, getLocales } from "expo-localization";

/** The device's way of writing times and distances, as core's wording takes it. Browsers give only a region. */
export function deviceLocale() {
  const [{ languageTag, measurementSystem, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    tag: languageTag,
    hour12: typeof uses24hourClock === "boolean" ? !uses24hourClock : undefined,
    units: measurementSystem ?? (regionCode === "US" ? "us" : "metric"),
  };
}
