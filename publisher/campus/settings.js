import { SETTINGS, TABLES } from "../tables/columns.js";
import { matchNames, readField, reportStray } from "../tables/fields.js";
import { readTable } from "../tables/readTable.js";

const NEEDED = {
  campusName: "the name of the hospital",
  timeZone: "the campus's time zone, such as Europe/London",
  suggestionEmail: "the email address to which users send suggestions",
  emergencyNumber: "the emergency number to ring, such as 999, 112 or 911",
};

/**
 * The settings' values, and where each was written.
 *
 * @example readSettings(sheets.settings).values.timeZone // "Europe/London"
 */
export function readSettings(sheet) {
  const { rows, whole } = readTable(sheet, TABLES.settings);
  const names = rows.map(row => row.values.setting ?? "");
  const { indexes, strays } = matchNames(SETTINGS, names);
  for (const stray of strays) {
    reportStray(stray, names[stray.index], { noun: "setting", origin: rows[stray.index].origin, column: "setting" });
  }

  const originOf = name => rows[indexes.get(name)]?.origin ?? sheet.origin;
  const values = {};
  for (const [name, field] of Object.entries(SETTINGS)) {
    const cell = indexes.has(name) ? rows[indexes.get(name)].values.value : null;
    values[name] = cell && readField(field, cell, { origin: originOf(name), column: "value", settings: values });
  }

  for (const [name, meaning] of Object.entries(NEEDED)) {
    if (values[name] !== null || !whole) continue;
    const message = `The setting ${name} is missing. Give ${meaning}.`;
    originOf(name).error(indexes.has(name) ? "value" : null, message, {
      stopsOnlyPublishing: !SETTINGS[name].required,
    });
  }
  return { values, originOf };
}
