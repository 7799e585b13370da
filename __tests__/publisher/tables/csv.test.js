import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import { FOLDER_LIMITS } from "../../../publisher/campus/limits.js";
import { readFiles, saying } from "../../support/reading.js";
import { FULL, SMALLEST, TABLE_FILES } from "../../support/riversideFolder.js";

const withPlaces = text => readFiles({ ...SMALLEST, "places.csv": text });

const HABITS = {
  decimalCommas: rows => rows.map(row => row.map(cell => cell.replace(/^(-?\d+)\.(\d+)$/, "$1,$2"))),
  trueAndFalse: rows => rows.map(row => row.map(cell => ({ yes: "TRUE", no: "N", clinic: "Clinics" })[cell] ?? cell)),
  spacedHeader: ([header, ...rows]) => [header.map(name => name.replace(/[A-Z]/g, " $&").toUpperCase()), ...rows],
  ownNotes: rows => rows.map((row, index) => [...row, index ? "Ask Sam; urgent" : "Team notes"]),
  reversed: rows => rows.map(row => row.toReversed()),
  padded: rows => rows.map(row => row.map(cell => ` ${cell}\u00A0`)),
  emptyRows: rows => rows.flatMap(row => [row, row.map(() => ""), []]),
  title: rows => [["Riverside Hospital, January; draft"], [], ...rows],
};

const wayOfSaving = fc.record({
  habits: fc.subarray(Object.keys(HABITS)),
  delimiter: fc.constantFrom(",", ";", "\t"),
  record_delimiter: fc.constantFrom("\n", "\r\n", "\r"),
  quoted: fc.boolean(),
  encoding: fc.constantFrom(["", "utf8"], ["\uFEFF", "utf8"], ["\uFEFF", "utf16le"]),
});

function savedAgain(text, { habits, encoding: [mark, encoding], ...options }) {
  const rows = habits.reduce((changed, habit) => HABITS[habit](changed), parse(text));
  return Buffer.from(mark + stringify(rows, { ...options, quoted_match: "\n" }), encoding);
}

test("every table gives the same content, however it was saved", async () => {
  const clean = await readFiles(FULL);
  const sameAsClean = async way => {
    const tables = Object.entries(TABLE_FILES).map(([file, text]) => [file, savedAgain(text, way)]);
    const { content, said } = await readFiles({ ...FULL, ...Object.fromEntries(tables) });
    expect(said.filter(line => !line.includes("Team notes"))).toEqual([]);
    expect(content).toEqual(clean.content);
  };
  await fc.assert(fc.asyncProperty(wayOfSaving, sameAsClean), { seed: 1, numRuns: 30 });
});

test("rows are numbered as a spreadsheet shows them", async () => {
  const { problems } = await withPlaces(
    'sep=;\nOur places\n\nid;name;category;building;description\na;A;ward;3;"Two\nlines"\n\nb;B;wrad;3;\n'
  );
  expect(problems).toMatchObject([{ level: "error", file: "places.csv", row: 6, column: "category" }]);
});

test.each([
  ["a decimal comma", "id,name,category,lat,lng\ncar,Car Park,parking,52,2,-1,5\n"],
  ["a comma in a sentence", "id,name,category,building,description,serves\na,A,ward,3,Calm, quiet,\nb,B,ward,3,,\n"],
])("a row split by %s is refused, not shifted", async (_, text) => {
  const { content, said } = await withPlaces(text);
  expect(said).toEqual(saying(/^error: places.csv, row 2: The row has 7 cells .* Put quotes around/));
  expect(content.places.filter(place => place.id !== "b")).toEqual([]);
});

test.each(["places", "entrances", "doors", "alerts", "contacts", "transport", "videos"])(
  "a row of %s that was sorted above the header is not taken for a title",
  async table => {
    const [header, first, ...others] = parse(FULL[`${table}.csv`]);
    const rows = [["Riverside", "Saved by Sam", "Draft"], first, header, ...others];
    const { said } = await readFiles({ ...FULL, [`${table}.csv`]: stringify(rows) });
    expect(said).toEqual(saying(`error: ${table}.csv, row 2: This row is above the header, which is row 3`));
  }
);

test("rows may stop short, all end in a delimiter, or hold a lone quote", async () => {
  const short = await withPlaces('id,name,category,building,floor\na,The 6" Shop,shop,3\n');
  const long = await withPlaces("id,name,category,building\na,A,shop,3,\nb,B,shop,3,\n");
  expect([short.said, long.said, short.content.places[0].name]).toEqual([[], [], 'The 6" Shop']);
});

test.each([
  ["the end of the file", 'b,B,ward,3,"Quiet\nc,C,ward,3,\n'],
  ["a later quoted cell", 'b,B,ward,3,"Quiet\nc,C,ward,3,"Calm"\n'],
])("a quote that runs on to %s is refused at its row", async (_, rows) => {
  const { said } = await withPlaces(`id,name,category,building,description\na,A,ward,3,"""Calm"", they say"\n${rows}`);
  expect(said).toEqual(saying("error: places.csv, row 3: A cell starts with a quote"));
});

test.each([
  [
    "id,name,category,building,phoen",
    'error: places.csv, row 1, column phoen: "phoen" is not a column. Did you mean "phone"?',
  ],
  ["id,name,catagory,building", 'Did you mean "category"?'],
  ["id,name,category,building,Name", "error: places.csv, row 1, column Name: The column name is given twice"],
  ["id,name,category,building,buildingId", "The column building is given twice"],
  ["id,name,floor,building", "error: places.csv, row 1, column category: The column category is missing"],
  ["id,name,category,building,room", 'advice: places.csv, row 1, column room: "room" is not a column of the guide'],
  ["a,b,c,d", "error: places.csv: No row names the columns. Start with a row of headings: id, name, category,"],
])("the header %s is reported", async (header, words) => {
  expect((await withPlaces(`${header}\neye,Eye Clinic,clinic,3\n`)).said).toEqual(saying(words));
});

test.each([
  ["Windows-1252", Buffer.from(TABLE_FILES["places.csv"], "latin1"), 'in Excel, as "CSV UTF-8"'],
  ["UTF-16 that does not say so", Buffer.from(SMALLEST["places.csv"], "utf16le"), "not UTF-8 text"],
  ["an empty file", "", "The file is empty"],
  ["too many bytes", Buffer.alloc(FOLDER_LIMITS.tableBytes + 1, "a"), "past the limit of 16 MB"],
  ["too many cells", ",".repeat(FOLDER_LIMITS.csvCells + 1), "past the limit of 2000000 cells"],
  ["too many columns", "id,".repeat(FOLDER_LIMITS.columns + 1), "past the limit of 256 columns"],
  ["too many rows", "id\n".repeat(FOLDER_LIMITS.rows + 1), "past the limit of 50000 rows"],
])("%s is refused once, and the tables that name its places are not blamed", async (_, bytes, words) => {
  expect((await readFiles({ ...FULL, "places.csv": bytes })).said).toEqual(saying(words));
});

test("a table is found in any letter case, or as Excel's Unicode Text", async () => {
  const { said, content } = await readFiles({ ...SMALLEST, "places.csv": null, "Places.TXT": SMALLEST["places.csv"] });
  expect([said, content.places.length]).toEqual([[], 1]);
});

test.each([
  ["alert.csv", 'error: alert.csv: This is not the name of a table. Did you mean "alerts"?'],
  ["campus - alerts (1).csv", 'Did you mean "alerts"?'],
  ["alerts.xlsx", "error: alerts.xlsx: This is not read"],
  ["rota.csv", "advice: rota.csv: This is not read"],
  ["places.tsv", "error: places.tsv: The table places is also in places.csv"],
])("the file %s is not passed over in silence", async (file, words) => {
  const { said } = await readFiles({ ...SMALLEST, [file]: "id", "~$campus.xlsx": "", "._places.csv": "" });
  expect(said).toEqual(saying(words));
});
