import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { block, feature, MAP_AND_MEDIA, mapOf, WALK } from "../../__tests__/support/riversideFolder.js";
import { scratchPath } from "./scratch.js";

const CLINIC = "Universitätsklinik für Hals-Nasen-Ohren-Heilkunde und Schädelbasischirurgie";
const CAR_PARK = "Besucherparkhaus Bürgermeister-Oberlindenhain-Straße";

const FILES = {
  ...MAP_AND_MEDIA,
  "map.geojson": mapOf([
    feature({ kind: "building", id: "west", number: "11.52", name: "Versorgungszentrum" }, "Polygon", block(-1.5)),
    feature(
      { kind: "building", id: "outpatients", number: "13.76", name: "Medizinisch-Neurologisches Behandlungszentrum" },
      "Polygon",
      block(-1.4986)
    ),
    feature({ kind: "path", name: "Professorin-Hohenwaldstein-Promenade" }, "LineString", WALK),
    feature({ kind: "door", id: "west-door", type: "main" }, "Point", WALK[0]),
    feature({ kind: "door", id: "east-door", type: "main", name: "Liegendkrankeneingang" }, "Point", WALK[2]),
  ]),
  "settings.csv": `setting,value
campusName,Universitätsklinikum Oberlindenhain-Niederbrückenau
timeZone,Europe/Berlin
suggestionEmail,wegweiser@example.org
emergencyNumber,112
switchboard,+49 30 23125 000
`,
  "places.csv": `id,name,category,building,floor,hours,phone,email,beforeYouCome,lat,lng
eye-clinic,${CLINIC},clinic,outpatients,Zwischengeschoss,Mon-Fri 08:30-17:00,+49 30 23125 114,schaedelbasissprechstunde@universitaetsklinikum.example.org,Krankenversichertenkarte und Überweisungsschein mitbringen.,,
skin,Hautklinik,clinic,outpatients,2,,,,,,
pharmacy,Krankenhausapotheke und Arzneimittelinformationsstelle,pharmacy,west,0,,+49 30 23125 120,,,,
urgent,Interdisziplinäre Zentralnotaufnahme,emergency,west,0,24 hours,+49 30 23125 112,,,,
car-park-a,${CAR_PARK},parking,,,,,,,52.19935,-1.49885
`,
  "entrances.csv": `name,lat,lng,address
Haupteinfahrt Kurfürstendammbrücke,52.19932,-1.49891,Bürgermeister-Oberlindenhain-Straße 5
`,
  "alerts.csv": `id,title,body,startsAt,placeIds
blood-tests-moved,Aufzugsmodernisierungsarbeiten im Medizinisch-Neurologischen Behandlungszentrum,Bitte den Bettenaufzug benutzen.,2026-09-28,eye-clinic
boardwalk-closed,Bauarbeiten,${"Die Fußgängerunterführung bleibt bis auf Weiteres gesperrt. ".repeat(30)},2026-09-28,
`,
  "contacts.csv": `id,name,department,phone,email,placeIds,urgent
appointments,Patientenaufnahme und Terminvergabestelle,Qualitätsmanagementbeauftragte,+49 30 23125 001,terminvergabestelle@universitaetsklinikum.example.org,eye-clinic,yes
`,
  "transport.csv": `id,mode,stopName,routes,lat,lng
infirmary-road-a,tram,Universitätsklinikum/Christophoruskirchplatz,U73; U79; 704,52.1993,-1.4987
`,
  "videos.csv": `id,title,fromPlaceId,toPlaceId,durationSec,thumbnail,streamPath
car-park-a-to-eye-clinic,Vom ${CAR_PARK} zur ${CLINIC},car-park-a,eye-clinic,70,eye.png,to-eye.mp4
`,
};

/** Writes a small invented campus with long German names, and gives its folder. Its ids are the sample's. */
export function germanCampus() {
  const folder = scratchPath("campus");
  for (const [name, contents] of Object.entries(FILES)) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, contents);
  }
  return folder;
}
