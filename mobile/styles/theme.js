import { PLAN_COLOURS } from "../../core/map/planColours.js";

/** A hospital rebrands here. White text must stay readable on `main`, and `main` on `soft`: a test checks both. */
export const brand = { main: "#8B1D3B", deep: "#5E1027", soft: "#F5D5CB", wash: "#F5E7EA" };

export const colours = {
  brand: brand.main,
  brandDeep: brand.deep,
  selected: brand.soft,
  brandWash: brand.wash,
  onBrand: "#FFFFFF",

  page: "#FBF8F7",
  card: "#FFFFFF",
  line: "#E6DFDD",
  fieldLine: "#857B7D",
  scrim: "rgba(31, 26, 28, 0.55)",

  ink: "#1F1A1C",
  muted: "#5C5456",
  good: "#14693A",
  goodWash: "#E3F2E8",
  error: "#9A2B00",
  errorWash: "#FCE9DF",

  emergency: "#C8102E",
  alert: "#704C00",
  alertWash: "#FFF3D4",
  alertLine: "#EBC96F",
};

/** The map's own colours. */
export const mapColours = {
  ...PLAN_COLOURS,
  veil: `${PLAN_COLOURS.paper}D9`,
  roof: "#D9D8D4",
  wall: "#97968F",
  sign: "#333A3E",
  forStaff: "#5B6167",
  halo: "#FFFFFF",
  closed: "#FFC53D",
  stressed: `${brand.main}45`,
  position: "#1663D6",
  accuracy: "#1663D626",
};

/** Each kind of thing has an icon as well as a colour. White is readable on every colour here. */
const LOOKS = {
  clinic: { icon: "stethoscope", colour: brand.main },
  ward: { icon: "bed", colour: "#6A3D9A" },
  emergency: { icon: "hospital-box", colour: colours.emergency },
  service: { icon: "hand-heart", colour: "#7A4A6B" },
  information: { icon: "information-variant", colour: "#23608C" },
  pharmacy: { icon: "pill", colour: "#17753F" },
  food: { icon: "coffee", colour: "#9A5200" },
  shop: { icon: "shopping", colour: "#6B5B1E" },
  toilets: { icon: "human-male-female", colour: "#0B6B72" },
  parking: { icon: "parking", colour: "#1B5FAE" },
  building: { icon: "office-building", colour: "#3C4448" },
  entrance: { icon: "gate", colour: "#3F6212" },
  bus: { icon: "bus", colour: "#47368F" },
  train: { icon: "train", colour: "#47368F" },
  tram: { icon: "tram", colour: "#47368F" },
  shuttle: { icon: "van-passenger", colour: "#47368F" },
  video: { icon: "play", colour: "#47368F" },
  alert: { icon: "bell", colour: colours.alert },
  contact: { icon: "account-outline", colour: "#0B6B72" },
  favourite: { icon: "star", colour: brand.main },
};
const OTHER_LOOK = { icon: "map-marker", colour: "#3C4448" };

export const lookOf = category => (Object.hasOwn(LOOKS, category) ? LOOKS[category] : OTHER_LOOK);

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { field: 12, card: 16, round: 999 };
export const size = { target: 48, pill: 55, readingWidth: 720 };
/** For a control whose words reach its edge, so that the focus ring does not cross them. */
export const ringRoom = { marginHorizontal: -space.s, paddingHorizontal: space.s, borderRadius: space.s };
export const carded = {
  backgroundColor: colours.card,
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: colours.line,
};
export const floating = { boxShadow: "0 2px 8px rgba(31, 26, 28, 0.18)" };

export const fonts = { regular: "AtkinsonHyperlegibleNext-Regular", bold: "AtkinsonHyperlegibleNext-Bold" };
