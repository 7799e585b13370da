/** A browser has no street map, and react-native-maps fails there as soon as it is loaded. */
export const StreetMap = null;
