import { brand } from "./mobile/styles/theme.js";

/** Libraries ask for these by default. The app uses none of them. */
const UNUSED_ON_ANDROID = [
  "ACCESS_WIFI_STATE",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "READ_CALENDAR",
  "WRITE_CALENDAR",
];

/** iOS wants a reason for each permission that a library's code could ask for, whether or not the app ever does. */
const NEVER_ASKED = "This app does not use this, and never asks for it.";

export default function appConfig() {
  const { APP_NAME, APP_ID, APP_SCHEME, APP_BUILD, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;
  const id = APP_ID || "org.example.campusguide";
  const build = APP_BUILD || "1";

  return {
    name: APP_NAME || "Campus Guide",
    slug: "hospital-campus-guide",
    scheme: APP_SCHEME || "campusguide",
    icon: "./mobile/assets/icon.png",
    userInterfaceStyle: "light",
    updates: { enabled: false },
    ios: { bundleIdentifier: id, buildNumber: build, supportsTablet: true },
    android: {
      package: id,
      versionCode: Number(build),
      allowBackup: false,
      adaptiveIcon: { foregroundImage: "./mobile/assets/adaptive-icon.png", backgroundColor: brand.main },
      blockedPermissions: UNUSED_ON_ANDROID.map(name => `android.permission.${name}`),
    },
    web: { favicon: "./mobile/assets/favicon.png", themeColor: brand.main },
    plugins: [
      [
        "expo-splash-screen",
        { image: "./mobile/assets/adaptive-icon.png", imageWidth: 200, backgroundColor: brand.main },
      ],
      // The app's words are English, and a mirrored map would be a wrong one.
      ["expo-localization", { supportsRTL: false }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: "Shows where you are on the hospital map when you tap My position.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: NEVER_ASKED,
        },
      ],
      [
        "expo-calendar",
        {
          calendarPermission: "Adds a visit to your calendar when you ask. Your calendar is never read.",
          remindersPermission: NEVER_ASKED,
        },
      ],
      [
        "react-native-maps",
        { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
      ],
    ],
    extra: { hasGoogleMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) } },
  };
}
