import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { CrashGuard } from "../../mobile/navigation/CrashGuard.js";

/** The address of each picture on the screens in sight, decorative ones included. */
export const picturesShown = () =>
  screen
    .UNSAFE_getAllByType(CrashGuard)
    .filter(page => !isHiddenFromAccessibility(page))
    .flatMap(page => page.findAllByType(Image))
    .map(image => image.props.source.uri);
