import { Image } from "expo-image";
import { useImageSource } from "../../hooks/useContent.js";

/** An image that the content names, from the device. Without a `description` it is decoration. */
export function Picture({ path, description = "", ...rest }) {
  const source = useImageSource(path);
  if (!source) return null;
  return (
    <Image
      source={source}
      accessible={description !== ""}
      accessibilityLabel={description}
      alt={description}
      {...rest}
    />
  );
}
