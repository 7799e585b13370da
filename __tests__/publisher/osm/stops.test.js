import { link, MEADOW, namesOf, node, relation, surveyed } from "../../support/inventedOsm.js";

const stopsOf = async (...elements) => (await surveyed([MEADOW, ...elements])).stops;
const busStop = (at, tags) => node(at, { highway: "bus_stop", ...tags });
const route = (kind, ref, ...stop) => relation({ stop }, { type: "route", route: kind, ref });

test("a pole, its platform and its halting point are one stop, with the routes of all three", async () => {
  const platform = link([40, -20], [60, -20], { public_transport: "platform", name: "Hospital" });
  const halt = node([50, -25], { public_transport: "stop_position", bus: "yes", name: "Hospital" });
  const stops = await stopsOf(
    busStop([50, -20], { route_ref: "10;2" }),
    route("bus", "X1", platform),
    route("bus", "9", halt, platform)
  );
  expect(stops).toMatchObject([{ name: "Hospital", mode: "bus", routes: ["2", "9", "10", "X1"] }]);
});

test("stops of one name are told apart by mode, stand, direction or side", async () => {
  const stops = await stopsOf(
    ...[busStop([0, -20], { name: "Cross" }), node([9, -20], { railway: "tram_stop", name: "Cross" })],
    ...["A", "B"].map(stand => busStop([50, -20], { name: "Square", local_ref: stand })),
    ...["Docks", "Town"].map(towards => busStop([90, -20], { name: "Park", towards })),
    ...[-20, -35].map(y => busStop([150, y], { name: "Mill" }))
  );
  expect(namesOf(stops)).toEqual([
    ...["Cross (bus)", "Cross (tram)", "Mill (north)", "Mill (south)"],
    ...["Park (towards Docks)", "Park (towards Town)", "Square (stop A)", "Square (stop B)"],
  ]);
});

test("an unnamed stop is described by its street, and its walk is measured along the paths", async () => {
  const corner = node([50, -100]);
  const [stop] = await stopsOf(
    link([300, -100], corner, { highway: "residential", name: "Mill Lane" }),
    link(corner, [50, 20], { highway: "residential", name: "Well Street" }),
    busStop([300, -104])
  );
  expect(stop.name).toBe("Bus stop on Mill Lane");
  expect(stop.walkMetres).toBeGreaterThan(350);
  expect(stop.walkMetres).toBeLessThan(380);
});

test("a station stands for its platforms, and is worth a longer walk than a bus stop", async () => {
  const station = node([900, 0], { railway: "station", name: "Central" });
  const platform = link([890, 9], [910, 9], { public_transport: "platform", train: "yes" });
  const stops = await stopsOf(
    relation({ "": [station, platform] }, { type: "public_transport", public_transport: "stop_area" }),
    route("train", "S1", platform),
    busStop([900, 30], { name: "Station Road" })
  );
  expect(stops).toMatchObject([{ name: "Central", mode: "train", routes: ["S1"], walkMetres: undefined }]);
});
