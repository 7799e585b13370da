// Content and users' text become links only here, and never choose a link's scheme.

const EXTENSION = /(?:\s*(?:[,;(]\s*)?(?:ext(?:ension|n)?[.:=]?|x)\s*|(?<=\d{4}),)(\d{1,6})\)?$/i;

/** The slash of "0211/81-00" ends an area code. Any other, as in "999/112" or "960114/5", offers a second number. */
const AREA_CODE_SLASH = /^((?:\+\d{2} ?(?:\(0\) ?)?|0)[1-9]\d{1,4}) ?\/ ?/;

/**
 * A phone number as people write it, or null when it is not exactly one number. Diallers drop extensions, so the
 * extension is kept apart, to be shown.
 *
 * @example readPhone("01632 960114 ext. 22") // { number: "01632 960114", extension: "22", url: "tel:01632960114" }
 */
export function readPhone(written) {
  const text = written?.trim() ?? "";
  if (text.length > 60) return null;
  const number = text.replace(EXTENSION, "");
  if (!/^\(?\+?[\d\s().\u2010-\u2015-]+$/.test(number.replace(AREA_CODE_SLASH, "$1"))) return null;

  // The (0) of "+44 (0)1632" is dialled only without the country code.
  const digits = (number.includes("+") ? number.replace("(0)", "") : number).replace(/[^\d+]/g, "");
  if (!/^\+?\d{2,15}$/.test(digits)) return null;
  return { number, extension: EXTENSION.exec(text)?.[1] ?? null, url: `tel:${digits}` };
}

/** Half of an emoji, as a length limit can leave, has no encoding. Brackets end a label in a geo link. */
const escaped = text =>
  encodeURIComponent(text.replace(/\p{Cs}/gu, "\uFFFD"))
    .replaceAll("(", "%28")
    .replaceAll(")", "%29");

/** @example isEmail("guide@example") // false */
export const isEmail = text =>
  text.length <= 254 && /^[\p{L}\d_'+&=-]+(\.[\p{L}\d_'+&=-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}{2,}$/u.test(text);

/**
 * A link that starts an email, or null when the address is not one.
 *
 * @example mailtoUrl("guide@example.org", { subject: "A & E" }) // "mailto:guide@example.org?subject=A%20%26%20E"
 */
export function mailtoUrl(address, fields = {}) {
  if (!address || !isEmail(address)) return null;
  const query = Object.entries(fields).map(([name, value]) => `${name}=${escaped(value)}`);
  const recipient = encodeURIComponent(address).replace("%40", "@");
  return query.length ? `mailto:${recipient}?${query.join("&")}` : `mailto:${recipient}`;
}

/**
 * The address of a web page if it is https, and otherwise null.
 *
 * @example httpsUrl("javascript:alert(1)") // null
 */
export const httpsUrl = text => (/^https:\/\/[^\s/@\\?#]+([/?#]\S*)?$/i.test(text ?? "") ? text : null);

/**
 * A link that shows a point in the map app of a platform: "ios", "android" or "web".
 *
 * @example mapsUrl({ lat: 52.2, lng: -1.5, name: "Gate" }, "android") // "geo:0,0?q=52.200000,-1.500000(Gate)"
 */
export function mapsUrl({ lat, lng, name }, platform) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (platform === "android") return `geo:0,0?q=${point}(${escaped(name)})`;
  if (platform === "ios") return `https://maps.apple.com/?ll=${point}&q=${escaped(name)}`;
  return `https://www.google.com/maps/search/?api=1&query=${point}`;
}
