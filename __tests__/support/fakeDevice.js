import { configure } from "@testing-library/react-native";
import { calendar } from "./device/calendar.js";
import { clock } from "./device/clock.js";
import { disk } from "./device/files.js";
import { locale } from "./device/locale.js";
import { location } from "./device/location.js";
import { mail } from "./device/mail.js";
import { maps } from "./device/maps.js";
import { network } from "./device/network.js";
import { otherApps } from "./device/otherApps.js";
import { shareSheet } from "./device/shareSheet.js";
import { shell } from "./device/shell.js";
import { storage } from "./device/storage.js";
import { video } from "./device/video.js";

// Only the device is faked. Each test starts with a new one.

jest.mock("@react-native-async-storage/async-storage", () => require("./device/storage.js"));
jest.mock("@react-native-community/netinfo", () => require("./device/network.js"));
jest.mock("expo-calendar/legacy", () => require("./device/calendar.js"));
jest.mock("expo-clipboard", () => require("./device/otherApps.js"));
jest.mock("expo-crypto", () => require("./device/crypto.js"));
jest.mock("expo-file-system", () => require("./device/files.js"));
jest.mock("expo-linking", () => require("./device/otherApps.js"));
jest.mock("expo-localization", () => require("./device/locale.js"));
jest.mock("expo-location", () => require("./device/location.js"));
jest.mock("expo-mail-composer", () => require("./device/mail.js"));
jest.mock("expo-video", () => require("./device/video.js"));
jest.mock("react-native-maps", () => require("./device/maps.js"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

configure({ asyncUtilTimeout: 15000 });
clock.install();
global.fetch = network.fetch;

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_CONTENT_URL;
  [calendar, disk, locale, location, mail, maps, network, otherApps, shareSheet, shell, storage, video].forEach(part =>
    part.reset()
  );
});
