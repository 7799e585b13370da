/**
 * The id of a campus whose settings give none.
 *
 * @example campusIdFrom("Universitätsklinikum Düsseldorf") // "universitatsklinikum-dusseldorf"
 */
export function campusIdFrom(campusName) {
  const words = campusName
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu);
  return words?.join("-") ?? "campus";
}
