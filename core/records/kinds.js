/** Everything that the app keeps for its user, as it is before anything is kept. */
export const EMPTY_RECORDS = {
  favourites: [],
  suggestions: [],
  visits: [],
  alertReads: [],
  recentResults: [],
  parkedCar: null,
  avoidSteps: false,
  syncState: null,
};
