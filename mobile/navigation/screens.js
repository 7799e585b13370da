/**
 * Every screen, in every tab's stack.
 * - `path` is its link, and `query` the only other parameters that a link carries.
 * - `pane` is its part on a tablet: a "list" has its "detail" beside it, and a "whole" screen fills the width until it
 *   opens a detail. `prompt` fills the room beside a list until then.
 * - `load` runs when the screen is first opened.
 */
export const SCREENS = {
  Home: { path: "", title: "Home", pane: "whole", load: () => require("../components/home/HomePage.js").HomePage },
  Map: {
    path: "map",
    query: ["show"],
    title: "Campus Map",
    pane: "whole",
    load: () => require("../components/map/CampusMapPage.js").CampusMapPage,
  },
  MapList: {
    path: "map/list",
    query: ["only"],
    title: "On the map",
    load: () => require("../components/map/MapListPage.js").MapListPage,
  },
  Search: {
    path: "search",
    query: ["q"],
    title: "Search",
    pane: "list",
    prompt: { icon: "magnify", title: "Choose a result to see it here" },
    load: () => require("../components/search/SearchPage.js").SearchPage,
  },
  Favourites: {
    path: "favourites",
    title: "Favourites",
    pane: "list",
    prompt: { icon: "star-outline", title: "Choose a favourite to see it here" },
    load: () => require("../components/favourites/FavouritesPage.js").FavouritesPage,
  },
  Place: { path: "place/:id", title: "Place", load: () => require("../components/place/PlacePage.js").PlacePage },
  Building: {
    path: "building/:id",
    title: "Building",
    load: () => require("../components/building/BuildingPage.js").BuildingPage,
  },
  Directions: {
    path: "route",
    query: ["from", "to"],
    title: "Directions",
    pane: "whole",
    load: () => require("../components/directions/DirectionsPage.js").DirectionsPage,
  },
  Emergency: {
    path: "emergency",
    title: "Emergency",
    load: () => require("../components/emergency/EmergencyPage.js").EmergencyPage,
  },
  Visits: {
    path: "visits",
    title: "Your visits",
    pane: "list",
    prompt: { icon: "calendar", title: "Choose a visit to see it here" },
    load: () => require("../components/visit/VisitsPage.js").VisitsPage,
  },
  Visit: { path: "visit", title: "Your visit", load: () => require("../components/visit/VisitPage.js").VisitPage },
  PlanVisit: {
    path: "plan-visit",
    query: ["place"],
    title: "Plan a visit",
    load: () => require("../components/visit/PlanVisitPage.js").PlanVisitPage,
  },
  GettingHere: {
    path: "getting-here",
    query: ["id"],
    title: "Getting Here",
    load: () => require("../components/getting-here/GettingHerePage.js").GettingHerePage,
  },
  Videos: {
    path: "videos",
    title: "Video Guides",
    pane: "list",
    prompt: { icon: "play", title: "Choose a video to watch it here" },
    load: () => require("../components/videos/VideosPage.js").VideosPage,
  },
  Video: {
    path: "video/:id",
    title: "Video guide",
    load: () => require("../components/videos/PlayerPage.js").PlayerPage,
  },
  Alerts: {
    path: "alerts",
    title: "Alerts",
    pane: "list",
    prompt: { icon: "bell-outline", title: "Choose an alert to read it here" },
    load: () => require("../components/alerts/AlertsPage.js").AlertsPage,
  },
  Alert: { path: "alert/:id", title: "Alert", load: () => require("../components/alerts/AlertPage.js").AlertPage },
  Contacts: {
    path: "contacts",
    title: "Contacts",
    pane: "list",
    prompt: { icon: "phone-outline", title: "Choose a contact to see it here" },
    load: () => require("../components/contacts/ContactsPage.js").ContactsPage,
  },
  Contact: {
    path: "contact/:id",
    title: "Contact",
    load: () => require("../components/contacts/ContactPage.js").ContactPage,
  },
  Transport: {
    path: "transport",
    title: "Public Transport",
    pane: "list",
    prompt: { icon: "bus", title: "Choose a stop to see it here" },
    load: () => require("../components/transport/TransportPage.js").TransportPage,
  },
  Stop: { path: "stop/:id", title: "Stop", load: () => require("../components/transport/StopPage.js").StopPage },
  Information: {
    path: "information",
    title: "Information",
    load: () => require("../components/information/InformationPage.js").InformationPage,
  },
  Suggestions: {
    path: "suggestions",
    title: "My suggestions",
    pane: "list",
    prompt: { icon: "pencil-outline", title: "Choose a suggestion to see it here" },
    load: () => require("../components/suggestions/MySuggestionsPage.js").MySuggestionsPage,
  },
  Suggest: {
    path: "suggest",
    query: ["place"],
    title: "Suggestion",
    load: () => require("../components/suggestions/SuggestPage.js").SuggestPage,
  },
};
