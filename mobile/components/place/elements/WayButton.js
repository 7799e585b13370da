import { hasWalks } from "../../../../core/routes/network.js";
import { useContent } from "../../../hooks/useContent.js";
import { useOpen } from "../../../hooks/useOpen.js";
import { Button } from "../../common/Button.js";

/**
 * Directions to a place or, on a campus with no paths, the place on the map. `from` and `visit` go to Directions.
 * `named` has a screen reader say the place too, for a screen that is not the place's own.
 */
export function WayButton({ place, from, visit, named, kind = "main" }) {
  const open = useOpen();
  const { id, name } = place;
  const { label, spoken, ...way } = hasWalks(useContent())
    ? {
        icon: "walk",
        label: "Directions",
        spoken: `Directions to ${name}`,
        onPress: () => open("Directions", { from, to: id, visit }),
      }
    : {
        icon: "map-outline",
        label: "Show on map",
        spoken: `Show on map: ${name}`,
        onPress: () => open("Map", { show: id }),
      };
  return <Button kind={kind} label={label} spoken={named ? spoken : label} {...way} />;
}
