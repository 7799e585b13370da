import { lookingAt, middleOf, pointUnder } from "./camera.js";

// A region is a street map's word for a camera: { latitude, longitude, latitudeDelta, longitudeDelta }.

const ROUNDING = 0.01;

/** @example regionOf(groundSheet(content), camera, view).latitude // 52.1991 */
export function regionOf(sheet, camera, view) {
  const [north, west] = sheet.toLatLng(...pointUnder(camera, { x: 0, y: 0 }));
  const [latitude, longitude] = sheet.toLatLng(...pointUnder(camera, middleOf(view)));
  return { latitude, longitude, latitudeDelta: 2 * (north - latitude), longitudeDelta: 2 * (longitude - west) };
}

/**
 * The camera of a region. A street map reports a slightly different zoom after a mere pan, so one that is close to a
 * known scale is taken as that scale, and the labels stay where they are.
 *
 * @example cameraOf(sheet, regionOf(sheet, camera, view), view, [camera.scale]) // camera
 */
export function cameraOf(sheet, { latitude, longitude, longitudeDelta }, view, knownScales) {
  const middle = sheet.toSheet(latitude, longitude);
  const reported = view.width / (sheet.toSheet(latitude, longitude + longitudeDelta)[0] - middle[0]);
  const scale = knownScales.find(known => Math.abs(reported / known - 1) < ROUNDING) ?? reported;
  return lookingAt(middle, middleOf(view), scale);
}
