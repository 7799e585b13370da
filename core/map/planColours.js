/**
 * The colours that a drawn site plan shares with the app's map. The app paints `paper` around the picture, so that the
 * picture has no visible edge.
 *
 * @example PLAN_COLOURS.paper // "#F2F0EB"
 */
export const PLAN_COLOURS = { paper: "#F2F0EB", paving: "#FFFFFF", kerb: "#D5D1C8" };
