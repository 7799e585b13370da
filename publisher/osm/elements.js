// An element is { id, type, tags }. Its id is OpenStreetMap's, after the type's first letter, such as "w40608609".
// A node adds `lat` and `lng`. A way adds `runs`, its unbroken lists of nodes: one, unless the export left nodes out.
// A relation adds `members`, each { role, element }, without those that the export left out.

const TYPES = new Set(["node", "way", "relation"]);

/** OpenStreetMap's own limit for a tag's value. */
const MAX_VALUE_LENGTH = 255;

const isDegrees = (text, limit) => Boolean(text?.trim()) && Math.abs(Number(text)) <= limit;
const isDeleted = ({ action, visible }) => action === "delete" || visible === "false";
const oneLine = text => text.replace(/[\p{Cc}\s\u202a-\u202e\u2066-\u2069]+/gu, " ").trim();

const newElement = (type, ref) => ({ id: type[0] + ref, type, tags: Object.create(null), refs: [] });
const newNode = (ref, { lat, lon }) => Object.assign(newElement("node", ref), { lat: Number(lat), lng: Number(lon) });

function runsOf(nodes) {
  const runs = [[]];
  for (const node of nodes) {
    if (!node) runs.push([]);
    else if (node !== runs.at(-1).at(-1)) runs.at(-1).push(node);
  }
  return runs.filter(run => run.length > 1);
}

/** Builds elements from XML tags. `add` takes the open tags' names, outermost first, and returns any fault in words. */
export function elementCollector() {
  const byId = new Map();
  let current = null;

  function start(type, attributes) {
    current = null;
    if (!TYPES.has(type) || isDeleted(attributes)) return;
    if (!/^-?\d{1,19}$/.test(attributes.id)) return `a ${type} without a valid id`;
    if (type === "node" && !(isDegrees(attributes.lat, 90) && isDegrees(attributes.lon, 180))) {
      return "a node without a valid position";
    }
    current = type === "node" ? newNode(attributes.id, attributes) : newElement(type, attributes.id);
    // Overpass prints an element again, without its tags, when another one refers to it.
    current.tags = byId.get(current.id)?.tags ?? current.tags;
    byId.set(current.id, current);
  }

  function describe(name, attributes) {
    const { k, v = "", ref, type, role = "" } = attributes;
    if (name === "tag") {
      if (v.length > MAX_VALUE_LENGTH && [...v].length > MAX_VALUE_LENGTH) {
        return `a tag longer than ${MAX_VALUE_LENGTH} characters`;
      }
      const value = oneLine(v).normalize();
      if (value) current.tags[k] = value;
    }
    if (name === "member" && TYPES.has(type)) current.refs.push({ id: type[0] + ref, role });
    if (name === "nd") {
      current.refs.push({ id: `n${ref}` });
      const isPlaced = isDegrees(attributes.lat, 90) && isDegrees(attributes.lon, 180);
      if (isPlaced && !byId.has(`n${ref}`)) byId.set(`n${ref}`, newNode(ref, attributes));
    }
  }

  return {
    add(open, attributes) {
      if (open.length === 2) return start(open[1], attributes);
      if (open.length === 3 && current) return describe(open[2], attributes);
    },
    finish() {
      for (const element of byId.values()) {
        if (element.type === "way") element.runs = runsOf(element.refs.map(({ id }) => id[0] === "n" && byId.get(id)));
        if (element.type !== "relation") continue;
        const members = element.refs.map(({ id, role }) => ({ role, element: byId.get(id) }));
        element.members = members.filter(member => member.element);
      }
      return [...byId.values()];
    },
  };
}
