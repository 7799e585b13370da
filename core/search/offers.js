import { FIELDS } from "./fields.js";
import { knowledge } from "./knowledge.js";

const postingsOf = (index, service) => index.byService.get(service) ?? [];

function isWhollyNamed(index, entry, service) {
  const { name } = index.facts.get(entry);
  if (!name.services.includes(service)) return false;
  const named = postingsOf(index, service).reduce((all, { label, bits }) => (label === name ? all | bits : all), 0);
  return (name.telling & ~named) === 0;
}

/**
 * Whether an entry that has a service in its name may be offered as that service.
 *
 * @example mayOffer(index, emergencyPlanningOffice, emergencyService) // false
 * @example mayOffer(index, carParkByPharmacy, pharmacy) // false
 */
export function mayOffer(index, entry, service) {
  const { emergencyService, carParkServices } = knowledge();
  const { category } = entry.item;
  if (entry.group !== "places" || service.section === "audience") return true;
  if (category === "parking") return carParkServices.includes(service);
  if (category === "food" || category === "toilets") return !service.isClinical;
  return service !== emergencyService || category === "emergency" || isWhollyNamed(index, entry, service);
}

/**
 * The places where anyone may turn up for a service. An urgent dental clinic is not one for urgent care.
 *
 * @example walkInsFor(index, outOfHours).map(entry => entry.name) // ["Out-of-Hours GP"]
 */
export function walkInsFor(index, service) {
  function isWalkIn(entry) {
    const { category, staffOnly } = entry.item;
    if (staffOnly || !mayOffer(index, entry, service)) return false;
    const named = index.facts.get(entry).name.services.filter(each => each.isClinical);
    if (category === "emergency") return named.length === 0 || named.includes(service);
    return category === "clinic" && named.every(each => each === service);
  }
  const labels = postingsOf(index, service).map(({ label }) => label);
  return labels.flatMap(label => (label.field === FIELDS.building ? [] : label.entries.filter(isWalkIn)));
}
