/** Applied in order. Each makes letters that sound alike the same. */
const SOUNDS = [
  [/ph|p(?=th)/g, "f"],
  [/\b(?:p(?=[sn])|k(?=n)|w(?=r))/g, ""],
  [/[ts]ion/g, "shun"],
  [/c(?=[eiy])|z/g, "s"],
  [/g(?=[ei]|y\b)/g, "j"],
  [/ch|c|q/g, "k"],
  [/x/g, "ks"],
  [/\Bh/g, ""],
  [/ai([lmnr])\b/g, "a$1e"],
  [/oa([kmnt])\b/g, "o$1e"],
  [/e[uw]|oo|\byou?|\byu/g, "u"],
  [/a[uw]|or(?![aeiouy])/g, "o"],
  [/[ao]e|ea/g, "e"],
  [/ey\b|ie\b|ee\b|y/g, "i"],
  [/([a-z])\1+/g, "$1"],
];

/**
 * Words spelt as an English speaker hears them.
 *
 * @example byEar("physio") === byEar("fizzio") // true
 */
export const byEar = text => SOUNDS.reduce((heard, rule) => heard.replace(rule[0], rule[1]), text);

/**
 * The same with every vowel alike, since unstressed vowels cannot be heard apart.
 *
 * @example blurred(byEar("dermatology")) === blurred(byEar("durmitolagy")) // true
 */
export const blurred = heard => heard.replace(/[aeiou]+/g, "a");
