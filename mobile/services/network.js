import NetInfo from "@react-native-community/netinfo";

// Left alone, the library polls a third party's server to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` whether the device is online, now and at each change. Not knowing yet counts as online. */
export const watchNetwork = listener => NetInfo.addEventListener(state => listener(state.isConnected !== false));

/** Asks the device again, and tells every listener. */
export const recheckNetwork = () => NetInfo.refresh();
