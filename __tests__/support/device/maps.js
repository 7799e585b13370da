import Constants from "expo-constants";
import { Children, useEffect, useImperativeHandle, useRef } from "react";
import { AccessibilityInfo, Dimensions, Platform, View } from "react-native";
import useLatestCallback from "use-latest-callback";

// Jest lays nothing out, so whatever asks is as large as the window.
View.prototype.measureInWindow = tell => tell(0, 0, Dimensions.get("window").width, Dimensions.get("window").height);

/** The street map's native half, and what the build gives it. `region` is where it is looking. */
export const maps = {
  reset() {
    maps.region = null;
    maps.setBuild({ googleKey: false });
    // With motion reduced, a map arrives at once, and no test has to wait for it.
    AccessibilityInfo.isReduceMotionEnabled = async () => true;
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

export default function MapView({ ref, children, initialRegion, onMapReady, onRegionChangeComplete, ...rest }) {
  const hasKey = Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS];
  if (!hasKey && (Platform.OS === "android" || rest.provider)) throw new Error("API key not found");
  useStrictChildList(children);

  const arriveAt = useLatestCallback(region => {
    maps.region = region;
    onRegionChangeComplete(region);
  });
  const load = useLatestCallback(() => {
    maps.region = initialRegion;
    onMapReady();
  });
  useImperativeHandle(ref, () => ({ animateToRegion: arriveAt }));
  useEffect(load, [load]);

  return (
    <View {...rest} onRegionChangeComplete={arriveAt}>
      {children}
    </View>
  );
}

export const Marker = props => <View testID="marker" {...props} />;
export const Polygon = props => <View testID="polygon" {...props} />;
export const Polyline = props => <View testID="polyline" {...props} />;
export const Circle = props => <View testID="circle" {...props} />;
