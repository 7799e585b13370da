import { useStar } from "../../hooks/useFavourites.js";
import { IconButton } from "./Button.js";

/** The star on a place's page. */
export function StarButton({ place, ...rest }) {
  const { starred, toggle } = useStar(place);
  const label = starred ? "Remove from favourites" : "Add to favourites";
  return <IconButton label={label} icon={starred ? "star" : "star-outline"} onPress={toggle} {...rest} />;
}
