/**
 * Remembers what `build` made of an object, for as long as that object lives. Content never changes in place, so an
 * index built this way is built at first use and replaced by an update.
 *
 * @example const wardsOf = oncePer(content => content.places.filter(place => place.category === "ward"));
 */
export function oncePer(build) {
  const built = new WeakMap();
  return source => {
    if (!built.has(source)) built.set(source, build(source));
    return built.get(source);
  };
}
