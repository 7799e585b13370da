// expo-location's browser half mixes its own watch ids with the browser's, and so can lose fixes or fail to stop.
export async function followPosition(onFix, onTrouble) {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onFix(coords),
    error => error.code === error.PERMISSION_DENIED && onTrouble("denied"),
    { enableHighAccuracy: true }
  );
  return () => navigator.geolocation.clearWatch(watch);
}

/** A page cannot open the browser's settings. */
export const openPermissions = null;
