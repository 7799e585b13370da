import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { inPackage } from "../../publisher/packageRoot.js";
import { picture } from "./drawing.js";
import { sign } from "./pictures/architecture.js";
import { NORTH_FACADES } from "./pictures/northFacades.js";
import { HEIGHT, WIDTH } from "./pictures/scenery.js";
import { SOUTH_FACADES } from "./pictures/southFacades.js";

const FACADES = { ...NORTH_FACADES, ...SOUTH_FACADES };

for (const building of parse(await readFile(inPackage("sample-campus/buildings.csv")), { columns: true })) {
  await picture(WIDTH, HEIGHT, FACADES[building.id], sign(building))
    .jpeg({ quality: 84, mozjpeg: true, chromaSubsampling: "4:4:4" })
    .toFile(inPackage("sample-campus/images", building.photo));
}
