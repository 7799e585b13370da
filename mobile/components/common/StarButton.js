import { useState } from "react";
import { View } from "react-native";
import { useStar } from "../../hooks/useFavourites.js";
import { IconButton } from "./Button.js";
import { Spoken } from "./Spoken.js";
import { Words } from "./Words.js";

/** The star on a place's page. A change is read out once it has really been made. */
export function StarButton({ place, ...rest }) {
  const { starred, toggle } = useStar(place);
  const [told, setTold] = useState({ starred, text: null });
  if (told.starred !== starred) setTold({ starred, text: starred ? "Added to favourites" : "Removed from favourites" });

  const label = starred ? "Remove from favourites" : "Add to favourites";
  return (
    <View>
      <IconButton label={label} icon={starred ? "star" : "star-outline"} onPress={toggle} {...rest} />
      <Spoken text={told.text}>{told.text && <Words unseen>{told.text}</Words>}</Spoken>
    </View>
  );
}
