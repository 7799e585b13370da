import path from "node:path";
import { readSource } from "../../../publisher/campus/readSource.js";
import { scratchFolder } from "../../support/command.js";
import { riverside, withPlace } from "../../support/riverside.js";
import { SMALLEST } from "../../support/riversideFolder.js";

const contentFile = text => path.join(scratchFolder({ "content.json": text }), "content.json");

test("a content.json is read, with or without a byte-order mark", async () => {
  for (const mark of ["", "\uFEFF"]) {
    expect(await readSource(contentFile(mark + JSON.stringify(riverside())))).toEqual(riverside());
  }
});

test("a campus can be searched before it has an email address or an emergency number", async () => {
  const folder = scratchFolder({ ...SMALLEST, "settings.csv": "setting,value\ncampusName,Riverside\ntimeZone,UTC\n" });
  expect(await readSource(folder)).toMatchObject({ campusName: "Riverside", emergencyNumber: null });
});

test("any other error stops it, since the answer would lack that row", async () => {
  const folder = scratchFolder({ ...SMALLEST, "alerts.csv": "id,title,startsAt\nworks,Works,soon\n" });
  await expect(readSource(folder)).rejects.toThrow("alerts.csv, row 2, column startsAt");
});

test("a source that is missing, not JSON or not content says so", async () => {
  await expect(readSource("no-such-campus")).rejects.toThrow("There is nothing at no-such-campus");
  await expect(readSource(contentFile("<html>"))).rejects.toThrow("not valid JSON");
  const offTheGlobe = JSON.stringify(withPlace(riverside(), "eye", { lat: 91 }));
  await expect(readSource(contentFile(offTheGlobe))).rejects.toThrow("property places.0.lat");
});
