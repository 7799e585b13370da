// Labels are placed before they are drawn, so their size is worked out from the widths of Atkinson Hyperlegible Bold,
// in ems and rounded up. A letter that is not listed, as in another script, is taken to be a full em wide.
const LETTERS_BY_WIDTH = [
  [0.32, "'’|j,.:;!il "],
  [0.39, '()[]f-rt"'],
  [0.44, "I/1"],
  [0.57, "–cszyv7x×?LaJek9Fhnu"],
  [0.62, "2o+g3Ebdpq5ST48Zß"],
  [0.7, "6PBVRY0CKADUXH"],
  [0.78, "&GNwOQ#@…"],
  [0.89, "MmW"],
];
const WIDTHS = new Map(LETTERS_BY_WIDTH.flatMap(([ems, letters]) => [...letters].map(letter => [letter, ems])));

const LINE_EMS = 8.5;
const LONGEST_LINE_EMS = 14;
const MOST_LETTERS = 120;
const LEADING = 1.2;
const HALO = 2;

function emsOf(text) {
  let ems = 0;
  for (const letter of text) ems += WIDTHS.get(letter) ?? WIDTHS.get(letter.normalize("NFD")[0]) ?? 1;
  return ems;
}

function shortened(line) {
  if (emsOf(line) <= LONGEST_LINE_EMS) return line;
  let kept = "";
  for (const letter of line) {
    if (emsOf(`${kept}${letter}…`) > LONGEST_LINE_EMS) break;
    kept += letter;
  }
  return `${kept.trimEnd()}…`;
}

/** Breaks after spaces, hyphens and slashes, into lines of about equal length. */
function wrapped(text, mostLines) {
  const ems = emsOf(text);
  const lineCount = Math.min(Math.ceil(ems / LINE_EMS), mostLines);
  const lines = [""];
  for (const word of text.match(/[^ /-]+[ /-]*|[ /-]+/g) ?? []) {
    const line = lines.at(-1);
    const isFull = line !== "" && emsOf(line) + emsOf(word) / 2 > ems / lineCount;
    if (isFull && lines.length < lineCount) lines.push(word);
    else lines[lines.length - 1] += word;
  }
  return lines.map(line => shortened(line.trim()));
}

/**
 * A label's lines, and the room that they take in points.
 *
 * @example typeset("Women's Health Centre", 14) // { lines: ["Women's", "Health Centre"], width: 97, height: 34, … }
 */
export function typeset(text, fontSize, mostLines = 3) {
  const lines = wrapped(text.slice(0, MOST_LETTERS).replace(/\s+/g, " "), mostLines);
  const lineHeight = Math.ceil(fontSize * LEADING);
  const width = Math.ceil(Math.max(...lines.map(emsOf)) * fontSize) + 2 * HALO;
  return { lines, fontSize, lineHeight, width, height: lines.length * lineHeight };
}
