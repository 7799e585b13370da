const WORD = /\p{L}[\p{L}\p{M}]*(?:['’‘`´]\p{L}+)*|\p{N}+(?:[.:]\d+)*(?:(?:st|nd|rd|th)\b)?/gu;
const UMLAUT = /(?<=[aou])\u0308/gi;
/** "OD'd" is "OD", and not "odd". */
const CLIPPED_ENDING = /(?<![aeiouy])['’‘`´](e?d|ing)$/i;
const PLAIN_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };

/**
 * Text without its capitals and accents.
 *
 * @example fold("Café Straße") // "cafe strasse"
 */
export function fold(text) {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}ßæœøłđıς]/gu, letter => PLAIN_LETTERS[letter] ?? "");
}

/**
 * The words and numbers of a text, as written.
 *
 * @example wordsOf("Children's Ward 4B") // ["Children's", "Ward", "4", "B"]
 */
export const wordsOf = text => text.match(WORD) ?? [];

/**
 * The same words, each with where it starts and ends.
 *
 * @example placedWordsOf("Ward 4")[1] // { written: "4", start: 5, end: 6 }
 */
export function placedWordsOf(text) {
  let end = 0;
  return wordsOf(text).map(written => {
    const start = text.indexOf(written, end);
    end = start + written.length;
    return { written, start, end };
  });
}

/**
 * The ways of typing a word on a plain keyboard.
 *
 * @example spellingsOf("Women’s") // ["womens"]
 * @example spellingsOf("Süd") // ["sud", "sued"]
 */
export function spellingsOf(written) {
  if (/^\w+$/.test(written)) return [written.toLowerCase()];
  const forms = [written, written.normalize("NFD").replace(UMLAUT, "e")];
  return [...new Set(forms.map(form => fold(form.replace(CLIPPED_ENDING, "").replace(/['’‘`´]/g, ""))))];
}
