import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { FOLDER_LIMITS } from "../../../publisher/campus/limits.js";
import { readFiles, saying } from "../../support/reading.js";
import { FULL, MAP_AND_MEDIA, TABLE_FILES, workbookOf } from "../../support/riversideFolder.js";

const PLACES_PART = "xl/worksheets/sheet2.xml";

const readWorkbook = (bytes, more) => readFiles({ ...MAP_AND_MEDIA, "campus.xlsx": bytes, ...more });

/** Riverside's workbook with some cells changed, each given as ["places!A2", value, number format]. */
const withCells = (...cells) =>
  workbookOf(TABLE_FILES, sheets => {
    for (const [address, value, numFmt] of cells) {
      const [sheet, cell] = address.split("!");
      Object.assign(sheets[sheet].getCell(cell), { value, numFmt });
    }
  });

function withXml(bytes, part, before, after) {
  const parts = unzipSync(bytes);
  expect(strFromU8(parts[part])).toContain(before);
  return zipSync({ ...parts, [part]: strToU8(strFromU8(parts[part]).replace(before, after)) });
}

test("a workbook's numbers, dates, formulas, rich text and links give what the CSV files give", async () => {
  const bytes = await withCells(
    ["settings!B5", 999],
    ["settings!B8", new Date("2027-12-25"), "mm/dd/yy"],
    ["places!A3", 4, "00"],
    ["places!B2", { richText: [{ text: "Eye ", font: { bold: true } }, { text: "Clinic" }] }],
    ["places!E3", { formula: "1-1", result: 0 }],
    ["places!G4", 52.20021, "0.00"],
    ["places!K2", 1632960114, "00000 000000"],
    ["places!L2", { text: "Book here", hyperlink: "https://example.org/book" }],
    ["places!P4", { formula: "1=2", result: false }],
    ["alerts!D2", new Date("2021-07-01"), "dd/mm/yyyy"],
    ["alerts!E2", { formula: "D2+13", result: new Date("2021-07-14") }, "d mmm"],
    ["alerts!D3", new Date("2021-03-04T09:30Z"), "m/d/yy h:mm"],
    ["alerts!E3", { formula: 'IF(TRUE,"",D3)', result: "" }, "dd/mm/yyyy"],
    ["contacts!E2", { formula: 'HYPERLINK("mailto:bookings@example.org","Write to us")', result: "Write to us" }],
    ["transport!G2", { formula: "130/80", result: 1.625 }, "0"],
    ["videos!E2", 70 / 86400, "mm:ss"],
    ["videos!E3", 1205, "#,##0"]
  );
  const { content, said } = await readWorkbook(bytes);
  expect(said).toEqual([]);
  expect(content).toEqual((await readFiles(FULL)).content);
});

test.each([
  [["places!K2", 1632960114], /^error: campus.xlsx, sheet places, row 2, column phone: .* turned into a number/],
  [["places!J2", new Date("2027-12-09"), "dd-mmm"], /^error: .* column hours: .* into the date 2027-12-09/],
  [["places!J2", 8.5 / 24, "hh:mm"], /^advice: .* column hours: "08:30" is not fully understood/],
  [["places!E2", { formula: "A1" }], /^error: .* column floor: The formula has no saved result/],
  [["places!E2", { formula: "1/0", result: { error: "#DIV/0!" } }], /^error: .* shows the error #DIV\/0!/],
])("what a spreadsheet made of a cell is reported: %j", async (cell, words) => {
  expect((await readWorkbook(await withCells(cell))).said).toEqual(saying(words));
});

test("a cell merged downwards speaks for each row, and one merged sideways only for its first column", async () => {
  const bytes = await workbookOf(TABLE_FILES, ({ places, contacts }) => {
    places.mergeCells("E2:E3");
    contacts.mergeCells("B3:C3");
  });
  const { content } = await readWorkbook(bytes);
  expect([content.places[1].floor, content.contacts[1].department]).toEqual(["1", ""]);
});

test("dates counted from 1904, as LibreOffice marks them, are not four years out", async () => {
  const bytes = await withCells(["settings!B8", 45284, "yyyy-mm-dd"]);
  const { content } = await readWorkbook(
    withXml(bytes, "xl/workbook.xml", "<workbookPr", '<workbookPr date1904="true"')
  );
  expect(content.holidays).toEqual(["2027-12-25"]);
});

test("a link keeps what follows its #, which Excel and LibreOffice save apart", async () => {
  const bytes = await withCells(["places!L2", { text: "Book here", hyperlink: "https://example.org/" }]);
  const { content } = await readWorkbook(withXml(bytes, PLACES_PART, "<hyperlink ", '$&location="/book?a&amp;b" '));
  expect(content.places[0].bookingUrl).toBe("https://example.org/#/book?a&b");
});

test("floor 0 survives a format that shows zero as a dash", async () => {
  const { content } = await readWorkbook(await withCells(["places!E2", 0, '0;-0;"-"']));
  expect(content.places[0].floor).toBe("0");
});

test("a drop-down list and a name that cover a whole sheet do not hold up the reading", async () => {
  const rule = '<dataValidations><dataValidation type="list" sqref="A1:XFD1048576"/></dataValidations>';
  const name = '<definedNames><definedName name="all">places!A1:XFD1048576</definedName></definedNames>';
  const ruled = withXml(await withCells(), PLACES_PART, "</sheetData>", `$&${rule}`);
  expect((await readWorkbook(withXml(ruled, "xl/workbook.xml", "</sheets>", `$&${name}`))).said).toEqual([]);
});

test("a table given both ways is an error, and so is a mistyped sheet", async () => {
  const bytes = await workbookOf(TABLE_FILES, sheets => (sheets.alerts.name = "Alrets"));
  expect((await readWorkbook(bytes, { "places.csv": FULL["places.csv"] })).said).toEqual(
    saying(/^error: .*Alrets.*Did you mean "alerts"/, /^error: campus.xlsx, sheet places: .* also in places.csv/)
  );
});

test("a merge of a whole sheet is refused", async () => {
  const merge = '$&<mergeCells><mergeCell ref="A9:XFD1048576"/></mergeCells>';
  const { said } = await readWorkbook(withXml(await withCells(), PLACES_PART, "</sheetData>", merge));
  expect(said).toEqual(saying("past the limit of 100000 merged cells"));
});

test.each([
  ["<row></row>".repeat(FOLDER_LIMITS.rows + 1), "50000 rows in a sheet"],
  ["<a>".repeat(FOLDER_LIMITS.workbookElements + 1), "about 1000000 cells"],
])("sheet %# is refused for its size before it is parsed", async (xml, words) => {
  const { said } = await readWorkbook(zipSync({ [PLACES_PART]: strToU8(xml) }, { level: 0 }));
  expect(said).toEqual(saying(words));
});

test("a workbook is refused as soon as it unpacks past the limit", async () => {
  const limit = jest.replaceProperty(FOLDER_LIMITS, "workbookUnpackedBytes", 2 ** 20);
  const { said } = await readWorkbook(zipSync({ [PLACES_PART]: new Uint8Array(2 ** 21) }));
  limit.restore();
  expect(said).toEqual(saying("past the limit of 1 MB unpacked"));
});

test("a file that is cut short, or no workbook at all, is refused with the cure", async () => {
  for (const bytes of [(await withCells()).subarray(0, 4000), "id,name", ""]) {
    expect((await readWorkbook(bytes)).said).toEqual(saying("error: campus.xlsx: It cannot be read as a workbook"));
  }
});
