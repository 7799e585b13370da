import { useIsFocused } from "@react-navigation/native";
import Constants from "expo-constants";
import { Children, useEffect, useImperativeHandle, useRef } from "react";
import { Dimensions, Platform, View } from "react-native";
import useLatestCallback from "use-latest-callback";

// Jest lays nothing out, so whatever asks is as large as the window.
View.prototype.measureInWindow = tell => tell(0, 0, Dimensions.get("window").width, Dimensions.get("window").height);

/** The street map's native half, and the build's key. `region` is where it looks, and `bubble` a title it shows. */
export const maps = {
  reset() {
    Object.assign(maps, { region: null, bubble: null });
    maps.setBuild({ googleKey: false });
  },
  setBuild({ googleKey, expoGo }) {
    Constants.expoConfig.extra = { hasGoogleMapsKey: { [Platform.OS]: googleKey } };
    Constants.executionEnvironment = expoGo ? "storeClient" : "standalone";
  },
};

export const PROVIDER_GOOGLE = "google";

/** Throws where the real one would corrupt its list: a child may leave from anywhere, but join only at the end. */
function useStrictChildList(children) {
  const before = useRef([]);
  useEffect(() => {
    const mounted = Children.toArray(children).sort((a, b) => a.props.zIndex - b.props.zIndex);
    const keys = mounted.map(child => child.key);
    const kept = before.current.filter(key => keys.includes(key));
    if (kept.some((key, index) => keys[index] !== key)) throw new Error("A child was put into the middle of the map");
    before.current = keys;
  });
}

/** Android takes a covered screen out of the window, after which a map may have no children and take no commands. */
function useWasDetached() {
  const detached = useRef(false);
  if (!useIsFocused() && Platform.OS === "android") detached.current = true;
  return detached.current;
}

export default function MapView({ ref, children, initialRegion, onMapReady, onRegionChangeComplete, ...rest }) {
  const hasKey = Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS];
  if (!hasKey) throw new Error("API key not found");
  useStrictChildList(children);
  const detached = useWasDetached();

  const arriveAt = useLatestCallback(region => {
    maps.region = region;
    onRegionChangeComplete(region);
  });
  const load = useLatestCallback(() => {
    maps.region = initialRegion;
    onMapReady();
  });
  useImperativeHandle(ref, () => ({ animateToRegion: region => detached || arriveAt(region) }));
  useEffect(load, [load]);

  return (
    <View {...rest} onRegionChangeComplete={arriveAt}>
      {!detached && children}
    </View>
  );
}

/** A marker is a bitmap. It is read out by its title, which a tap shows in a bubble. */
export function Marker({ ref, title, onPress }) {
  useImperativeHandle(ref, () => ({ hideCallout: () => (maps.bubble = null) }));
  function press() {
    maps.bubble = title ?? null;
    onPress();
  }
  return <View testID="marker" accessible={Boolean(title)} role="button" aria-label={title} onPress={press} />;
}

export const Polygon = props => <View testID="polygon" {...props} />;
export const Polyline = props => <View testID="polyline" {...props} />;
export const Circle = props => <View testID="circle" {...props} />;
