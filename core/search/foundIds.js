/**
 * The ids in each of the five groups of content, in order. Buildings and entrances are shown among the places, but
 * their ids are not places' ids.
 *
 * @example foundIds(search(content, "eye", now)) // { places: ["eye"], videos: ["to-eye"], alerts: [], … }
 */
export function foundIds({ groups: { places, screens, ...others } }) {
  const groups = { places: places.filter(entry => entry.kind === "place"), ...others };
  return Object.fromEntries(Object.entries(groups).map(([group, entries]) => [group, entries.map(({ id }) => id)]));
}
