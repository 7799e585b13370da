import { Refusal } from "../refusal.js";

const UNPRINTABLE = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

/** Text from the team's files, made unable to move a terminal's cursor or to pass for another line of the report. */
export const printable = text => text.replace(/[\r\n\t]+/g, " ").replace(UNPRINTABLE, "\uFFFD");

/** What the team wrote, in quotes and short enough for one line. */
export const quoted = text => `"${text.length > 60 ? `${text.slice(0, 59)}…` : text}"`;

/**
 * A problem on one line. In the map, `row` counts features and `column` names a property.
 *
 * @example problemText(problem) // 'error: places.csv, row 4, column building: There is no building "33". …'
 */
export function problemText({ level, file, row, column, message }) {
  const [rowWord, columnWord] = file.endsWith("json") ? ["feature", "property"] : ["row", "column"];
  const where = [file, row && `${rowWord} ${row}`, column && `${columnWord} ${column}`].filter(Boolean).join(", ");
  return printable(`${level}: ${where}: ${message}`);
}

export const errorsIn = problems => problems.filter(problem => problem.level === "error");

/** Whether something that has an origin, such as a row or a feature, was read with no error. */
export const isSound = ({ origin }) => !origin.failed;

/** The problems in the order in which someone would mend them: file by file, from the top. */
export const inReadingOrder = problems =>
  problems.toSorted((a, b) => (a.file === b.file ? a.row - b.row : a.file < b.file ? -1 : 1));

/** Where something was written: a file, or one row of it. It takes down the problems found there. */
export class Origin {
  failed = false;

  constructor(problems, file, row = null) {
    Object.assign(this, { problems, file, row });
  }

  atRow(row) {
    return new Origin(this.problems, this.file, row);
  }

  error(column, message, more) {
    this.failed = true;
    this.problems.push({ level: "error", file: this.file, row: this.row, column, message, ...more });
  }

  advise(column, message) {
    this.problems.push({ level: "advice", file: this.file, row: this.row, column, message });
  }

  /** Takes a Refusal down as an error. Anything else that was thrown is a fault of ours, and goes on its way. */
  refuse(column, thrown) {
    if (!(thrown instanceof Refusal)) throw thrown;
    this.error(column, thrown.message);
  }

  /** What `read` returns, or undefined once its refusal is taken down. */
  attempt(column, read) {
    try {
      return read();
    } catch (thrown) {
      return this.refuse(column, thrown);
    }
  }
}
