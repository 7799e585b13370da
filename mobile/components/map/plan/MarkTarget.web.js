import { View } from "react-native";

const dim = event => event.currentTarget.animate({ opacity: [0.5, 1] }, 400);

/** A browser's Pressable renders at every press, hover and focus. */
export const MarkTarget = ({ onPress, ...rest }) => <View onClick={onPress} onPointerDown={dim} {...rest} />;
