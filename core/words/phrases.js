/**
 * Joins the parts that are given.
 *
 * @example dotted("Clinic", "", "Floor 1") // "Clinic · Floor 1"
 */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

/** @example counted(2, "new alert") // "2 new alerts" */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** @example listed(["toilets", "food", "pharmacy"], "or") // "toilets, food or pharmacy" */
export const listed = (parts, word) => [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(` ${word} `);

/** @example withCommas("Eye Clinic", false, "Open") // "Eye Clinic, Open" */
export const withCommas = (...parts) => parts.filter(Boolean).join(", ");

/** @example capitalised("hearing loop") // "Hearing loop" */
export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);
