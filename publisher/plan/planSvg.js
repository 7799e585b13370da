import { ringArea } from "../geometry/shapes.js";
import { PALETTE } from "./palette.js";
import { parkingBays } from "./parkingBays.js";
import { area, disc, line, lineData, tag } from "./svg.js";

// Sizes are in metres. Each layer takes the scene: the frame, the buildings' rings and the ground by kind, in pixels.

const WIDTHS = { street: 7, road: 6, footway: 2.2, crossing: 2.2, steps: 2.4, corridor: 3 };
const KERB = 0.45;
const APRON = 16;
const SKIRT = 1.4;
const TREE_RADIUS = 2.6;

const SURFACES = ["green", "water", "plaza", "parking"];

const patch = ({ kind, pixels }, scale) =>
  area(pixels, { fill: PALETTE[kind], stroke: PALETTE[`${kind}Edge`] ?? "none", strokeWidth: KERB * scale });

const patches = ({ kinds, scale }, kind) => kinds(kind).map(feature => patch(feature, scale));

/** A band of colour around each building. */
const surrounds = ({ buildings, scale }, metres, colour) =>
  buildings.map(rings => area(rings, { fill: colour, stroke: colour, strokeWidth: 2 * metres * scale }));

/** A campus with no boundary stands on an apron, so that its buildings do not float. */
function grounds(scene) {
  const drawn = patches(scene, "grounds");
  if (drawn.length) return drawn;
  return [surrounds(scene, APRON + KERB, PALETTE.groundsEdge), surrounds(scene, APRON, PALETTE.grounds)];
}

const bays = ({ pixels }, id, scale) => [
  tag("clipPath", { id }, [area(pixels, { clipRule: "evenodd" })]),
  tag("path", {
    d: parkingBays(pixels[0], scale).map(lineData).join(""),
    stroke: PALETTE.paving,
    strokeWidth: 0.3 * scale,
    clipPath: `url(#${id})`,
  }),
];

/** The largest goes down first, so that a pond shows in its plaza, and an island in its pond. */
function surfaces({ kinds, scale }) {
  return SURFACES.flatMap(kinds)
    .map(feature => ({ ...feature, size: ringArea(feature.pixels[0]) }))
    .sort((a, b) => b.size - a.size)
    .map((feature, index) => [
      patch(feature, scale),
      feature.kind === "parking" ? bays(feature, `bays${index}`, scale) : [],
    ]);
}

/** Pales what is not the hospital's, so that its own grounds stand forward. */
function veil({ kinds, sheet }) {
  const rings = kinds("grounds").flatMap(({ pixels }) => pixels);
  return rings.length ? area([sheet, ...rings], { fill: PALETTE.paper, fillOpacity: 0.45 }) : [];
}

/** Every kerb goes down before any paving, so that ways run into each other at junctions. */
function ways({ kinds, scale }) {
  const all = [...kinds("street"), ...kinds("path")].map(({ pixels, kind, type = kind, width }) => ({
    pixels,
    type,
    width: (width ?? WIDTHS[type] ?? WIDTHS.footway) * scale,
  }));
  const indoors = all.filter(way => way.type === "corridor");
  const outdoors = all.filter(way => way.type !== "corridor");
  const cased = (list, edge, fill, style) => [
    list.map(way => line(way.pixels, edge, way.width + 2 * KERB * scale, style)),
    list.map(way => line(way.pixels, fill, way.width, style)),
  ];
  const square = { strokeLinecap: "butt" };
  const striped = (type, colour, dashes) => {
    const style = { ...square, strokeDasharray: dashes.map(metres => metres * scale) };
    return all.filter(way => way.type === type).map(way => line(way.pixels, colour, way.width, style));
  };
  return [
    cased(outdoors, PALETTE.kerb, PALETTE.paving),
    striped("crossing", PALETTE.corridor, [0.6, 0.6]),
    striped("steps", PALETTE.tread, [0.3, 0.6]),
    cased(indoors, PALETTE.wall, PALETTE.corridor, square),
  ];
}

function rails({ kinds, scale }) {
  const sleepers = { strokeLinecap: "butt", strokeDasharray: [0.35 * scale, 4 * scale] };
  return kinds("rail").map(({ pixels }) => [
    line(pixels, PALETTE.rail, 0.45 * scale),
    line(pixels, PALETTE.rail, 1.6 * scale, sleepers),
  ]);
}

/** Trees differ a little in size, by where they stand, so that a row of them does not look stamped. */
function trees({ kinds, scale }) {
  return kinds("tree").map(({ pixels: [x, y] }) => {
    const radius = TREE_RADIUS * scale * (0.85 + (Math.abs(Math.round(x * 7 + y * 13)) % 4) / 10);
    return [disc([x, y + radius / 6], radius, PALETTE.treeShade), disc([x, y], radius, PALETTE.tree)];
  });
}

/** The app draws each building over its footprint. Here it hides the paths that run beneath. */
const footprints = ({ buildings }) => buildings.map(rings => area(rings, { fill: PALETTE.building }));

function fadingEdges({ width, height, margin }) {
  const depth = Math.round(margin * 0.6);
  const sides = [
    [{ width, height: depth }, [0, 0, 0, 1]],
    [{ width, height: depth, y: height - depth }, [0, 1, 0, 0]],
    [{ width: depth, height }, [0, 0, 1, 0]],
    [{ width: depth, height, x: width - depth }, [1, 0, 0, 0]],
  ];
  const stop = (offset, stopOpacity) => tag("stop", { offset, stopColor: PALETTE.paper, stopOpacity });
  return sides.map(([box, [x1, y1, x2, y2]], index) => [
    tag("linearGradient", { id: `edge${index}`, x1, y1, x2, y2 }, [stop(0.08, 1), stop(1, 0)]),
    tag("rect", { ...box, fill: `url(#edge${index})` }),
  ]);
}

const LAYERS = [
  grounds,
  surfaces,
  scene => surrounds(scene, SKIRT, PALETTE.plaza),
  trees,
  veil,
  scene => patches(scene, "neighbour"),
  ways,
  rails,
  footprints,
  fadingEdges,
];

/** The site plan as SVG text. */
export function planSvg(content, ground, frame) {
  const { width, height, toPixels } = frame;
  const project = each => (Array.isArray(each[0]) ? each.map(project) : toPixels(each[1], each[0]));
  const features = ground.map(({ properties, geometry }) => ({ ...properties, pixels: project(geometry.coordinates) }));
  const scene = {
    ...frame,
    sheet: [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
    ],
    kinds: kind => features.filter(feature => feature.kind === kind),
    buildings: content.buildings.map(({ outline, courtyards }) =>
      [outline, ...courtyards].map(ring => ring.map(point => toPixels(...point)))
    ),
  };
  const style = { fill: "none", fillRule: "evenodd", strokeLinecap: "round", strokeLinejoin: "round" };
  return tag("svg", { xmlns: "http://www.w3.org/2000/svg", width, height, ...style }, [
    area([scene.sheet], { fill: PALETTE.paper }),
    LAYERS.map(layer => layer(scene)),
  ]);
}
