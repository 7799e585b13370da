import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { onDevice } from "./app.js";
import { faultyHost } from "./faultyHost.js";
import { hostFiles } from "./published.js";

const running = [];
afterEach(() => Promise.all(running.splice(0).map(host => host.close())));

/** Starts a host with this content, for this test, and points the app at it. `publish` replaces what it holds. */
export async function hostOf(content) {
  const host = await faultyHost(hostFiles(content));
  running.push(host);
  process.env.EXPO_PUBLIC_CONTENT_URL = host.url;
  return Object.assign(host, { publish: (...version) => (host.files = hostFiles(...version)) });
}

/** Pulls Home down, and waits for the check to end. */
export const pullToRefresh = () => onDevice(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
