// Only numbers and the palette's colours are written here. No text of the campus's reaches the picture.

const short = number => Math.round(number * 10) / 10;

/** @example tag("rect", { strokeWidth: 2 }) // '<rect stroke-width="2"></rect>' */
export function tag(name, attributes, children = []) {
  const dashed = key => key.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`);
  const written = Object.entries(attributes).map(([key, value]) => ` ${dashed(key)}="${value}"`);
  return `<${name}${written.join("")}>${children.flat(Infinity).join("")}</${name}>`;
}

export const lineData = points => `M${points.map(([x, y]) => `${short(x)} ${short(y)}`).join("L")}`;

/** An area of an outer ring and any holes. */
export const area = (rings, style) => tag("path", { d: rings.map(ring => `${lineData(ring)}Z`).join(""), ...style });

export const line = (points, stroke, width, style = {}) =>
  tag("path", { d: lineData(points), stroke, strokeWidth: short(width), ...style });

export const disc = ([x, y], radius, fill) => tag("circle", { cx: short(x), cy: short(y), r: short(radius), fill });
