export const locale = {
  reset: () => Object.assign(locale, { languageTag: "en-GB", measurementSystem: "metric", uses24hourClock: true }),
};

export const getLocales = () => [locale];
export const getCalendars = () => [locale];
