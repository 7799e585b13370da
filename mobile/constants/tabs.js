/** Each tab is a stack, named for the screen at its root. */
export const TABS = [
  { root: "Home", icon: "home-outline", chosenIcon: "home" },
  { root: "Map", icon: "map-outline", chosenIcon: "map" },
  { root: "Search", icon: "magnify", chosenIcon: "magnify" },
  { root: "Favourites", icon: "star-outline", chosenIcon: "star" },
].map(tab => ({ ...tab, name: `${tab.root}Tab` }));

export const tabRootedAt = screen => TABS.find(tab => tab.root === screen);
