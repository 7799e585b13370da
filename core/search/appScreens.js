const screen = (id, name, keywords) => ({ id, name, keywords: keywords.split(", ") });

/**
 * The app's own screens that search can find. Each id is the screen's name in the app.
 *
 * @example APP_SCREENS[0] // { id: "GettingHere", name: "Getting Here", keywords: ["address", …] }
 */
export const APP_SCREENS = [
  screen("GettingHere", "Getting Here", "address, postcode, zip code, sat nav, driving, directions, how to get here"),
  screen("Map", "Campus Map", "site plan"),
  screen("Videos", "Video Guides", "route videos"),
  screen("Alerts", "Alerts", "news, closures, what has moved"),
  screen("Contacts", "Contacts", "phone numbers, telephone, email"),
  screen("Transport", "Public Transport", "bus, train, tram, shuttle"),
  screen("Information", "Information", "about this app, check for updates, version, privacy, delete my data"),
  screen("Favourites", "Favourites", "favorites, saved places, starred"),
  screen("Visits", "Your visits", "my visits, my appointments, plan a visit"),
  screen("Suggestions", "My suggestions", "drafts"),
  screen("Suggest", "Suggest a new place", "add a place, missing place"),
  screen("Emergency", "Emergency", "urgent help"),
];
