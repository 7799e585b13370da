import { parseContent } from "../../core/content/schema.js";
import { flatGround } from "../../core/geometry/flatGround.js";

// Riverside Hospital, a campus small enough to hold in the head. Positions are metres east and south of its corner.
//
//    [1 Main Building]====[3 Outpatients]        ==== link corridor
//           |                   |                #### steps
//           +------Main Walk----+-------+
//           |                   #       |
//     (Car Park A)--------------+   [2 Emergency Centre]
//           |
//       Main Gate, bus stop

const ground = flatGround({ lat: 52.2, lng: -1.5 });

/** Wednesday 6 January 2027, 10:00 on the campus. */
export const WEDNESDAY_MORNING = Date.parse("2027-01-06T10:00:00Z");

export const lineThrough = (...points) => points.map(([x, y]) => ground.toLatLng(x, y));

export function pointAt(x, y) {
  const [lat, lng] = ground.toLatLng(x, y);
  return { lat, lng };
}

export const box = (x, y, width, height) =>
  lineThrough([x, y], [x + width, y], [x + width, y + height], [x, y + height]);

const officeHours = {
  hours: "Mon-Fri 08:30-17:00",
  schedule: { week: [...Array(5).fill([[510, 1020]]), [], []], holiday: null },
};
const allHours = { hours: "24 hours", schedule: { week: Array(7).fill([[0, 1440]]), holiday: [[0, 1440]] } };

const place = (id, name, category, buildingId, floor, [x, y], more) => ({
  ...{ id, name, category, buildingId, floor },
  ...pointAt(x, y),
  ...more,
});
const path = (id, kind, points, more) => ({ id, kind, line: lineThrough(...points), wheelchair: true, ...more });
const door = (id, name, kind, buildingId, [x, y]) => ({
  id,
  name,
  kind,
  buildingId,
  wheelchair: true,
  ...pointAt(x, y),
});

const RIVERSIDE = {
  version: 5,
  publishedAt: "2027-01-04T09:00:00Z",
  campusName: "Riverside Hospital",
  aboutText: "A small hospital by the river.",
  timeZone: "Europe/London",
  suggestionEmail: "guide@example.org",
  switchboard: "01632 960000",
  emergencyNumber: "999",
  gettingHere: {
    text: "Follow the signs from the ring road.",
    entrances: [
      { id: "main", name: "Main Gate", address: "1 Infirmary Road", notes: "Park in Car Park A.", ...pointAt(40, 180) },
    ],
  },
  sitePlanImage: "images/plan.png",
  sitePlan: {
    width: 1000,
    height: 800,
    points: [
      { x: 0, y: 0, ...pointAt(0, 0) },
      { x: 1000, y: 0, ...pointAt(250, 0) },
      { x: 0, y: 800, ...pointAt(0, 200) },
    ],
  },
  buildings: [
    { id: "b1", number: "1", name: "Main Building", outline: box(10, 10, 60, 50) },
    { id: "b2", number: "2", name: "Emergency Centre", outline: box(170, 110, 60, 40) },
    { id: "b3", number: "3", name: "Outpatients", outline: box(110, 10, 60, 50) },
  ],
  places: [
    place("eye", "Eye Clinic", "clinic", "b3", "1", [155, 22], {
      ...officeHours,
      description: "Eye tests and treatment.",
      phone: "01632 960114",
      photo: "images/eye.png",
    }),
    place("bloods", "Phlebotomy", "clinic", "b3", "Ground", [122, 22], officeHours),
    place("toilets", "Toilets", "toilets", "b3", "1", [160, 50]),
    place("pharmacy", "Pharmacy", "pharmacy", "b1", "Ground", [60, 50], { ...officeHours, phone: "01632 960120" }),
    place("cafe", "Café", "food", "b1", "Ground", [20, 50], officeHours),
    place("ward-4", "Ward 4", "ward", "b1", "2", [20, 20], { visitingHours: "Daily 14:00-20:00" }),
    place("ed", "Emergency Department", "emergency", "b2", "Ground", [215, 138], { ...allHours, serves: "Adults" }),
    place("car-park-a", "Car Park A", "parking", null, "", [40, 140]),
    place("old-shop", "Old Shop", "shop", "b1", "Ground", [50, 20], { active: false }),
  ],
  paths: [
    path("drive", "footway", [
      [40, 180],
      [40, 140],
      [40, 80],
      [40, 60],
    ]),
    path(
      "main-walk",
      "footway",
      [
        [40, 80],
        [140, 80],
        [200, 80],
        [200, 110],
      ],
      { name: "Main Walk" }
    ),
    path("outpatients-path", "footway", [
      [140, 80],
      [140, 60],
    ]),
    path("garden-path", "footway", [
      [40, 140],
      [140, 100],
    ]),
    path(
      "garden-steps",
      "steps",
      [
        [140, 100],
        [140, 80],
      ],
      { wheelchair: false }
    ),
    path(
      "link",
      "corridor",
      [
        [70, 35],
        [110, 35],
      ],
      { name: "Link Corridor" }
    ),
  ],
  doors: [
    door("b1-main", "Main Entrance", "main", "b1", [40, 60]),
    door("b2-main", "Emergency Entrance", "main", "b2", [200, 110]),
    door("b3-main", "Outpatients Entrance", "main", "b3", [140, 60]),
    door("b3-lift", "Outpatients lift", "lift", "b3", [140, 45]),
  ],
  videos: [
    {
      id: "to-eye",
      title: "Car Park A to the Eye Clinic",
      fromPlaceId: "car-park-a",
      toPlaceId: "eye",
      durationSec: 70,
      thumbnail: "images/to-eye.png",
      streamPath: "videos/to-eye.mp4",
    },
  ],
  alerts: [
    { id: "cafe-hours", title: "New café menu", body: "Hot food is served all day.", startsAt: "2026-12-01T00:00:00Z" },
    {
      id: "bloods-moved",
      title: "Blood tests have moved",
      body: "Phlebotomy is now in Outpatients.",
      startsAt: "2027-01-04T00:00:00Z",
      placeIds: ["bloods"],
    },
    {
      id: "flu-jabs",
      title: "Flu jabs",
      body: "Walk in this autumn.",
      startsAt: "2026-10-01T00:00:00Z",
      endsAt: "2026-11-01T00:00:00Z",
    },
  ],
  contacts: [
    {
      id: "bookings",
      name: "Appointments Line",
      department: "Outpatient bookings",
      phone: "01632 960001",
      email: "appointments@example.org",
      hours: "Mon-Fri 08:00-18:00",
      placeIds: ["eye"],
    },
    { id: "crisis", name: "Crisis Line", department: "Mental health", phone: "01632 960999", urgent: true },
  ],
  transport: [
    {
      id: "infirmary-road",
      mode: "bus",
      stopName: "Infirmary Road",
      routes: ["42", "X5"],
      walkMinutes: 1,
      notes: "Every ten minutes.",
      ...pointAt(55, 185),
    },
  ],
};

/**
 * Riverside's content, with any of its top-level fields replaced.
 *
 * @example riverside({ version: 6, alerts: [] })
 */
export const riverside = (changes = {}) => parseContent({ ...RIVERSIDE, ...changes });

/**
 * The same content with one place's fields changed.
 *
 * @example withPlace(riverside({ version: 6 }), "eye", { name: "Eye Centre" })
 */
export const withPlace = (content, id, changes) => ({
  ...content,
  places: content.places.map(each => (each.id === id ? { ...each, ...changes } : each)),
});
