import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import manifest from "./package.json";
import palette from "./palette.json";

const server = process.env.EXPO_PUBLIC_API_URL;
// Both systems verify app links over HTTPS only.
const linkHost = server?.startsWith("https://") ? new URL(server).hostname : undefined;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
// A free Apple account cannot sign an app that has Associated Domains.
const appleLinks = linkHost && process.env.APPLE_FREE_ACCOUNT !== "1";
const appId = process.env.APP_ID ?? "app.pelada";

// Motion is never asked for, but expo-location links its API and the App Store then wants a text.
const reasons = {
  pt: {
    location: "Sua localização serve para marcar a quadra no mapa e achar goleiros por perto.",
    calendar: "O acesso à agenda serve para adicionar os jogos que você escolher.",
    motion: "O Pelada não lê seus movimentos nem sua atividade física.",
  },
  en: {
    location: "Your location is used to pin the venue and to find goalkeepers nearby.",
    calendar: "Calendar access is used to add the games that you choose.",
    motion: "Pelada does not read your motion or fitness activity.",
  },
};

const permissionTexts = ({ location, calendar, motion }: typeof reasons.pt) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: location,
    NSCalendarsUsageDescription: calendar,
    NSCalendarsWriteOnlyAccessUsageDescription: calendar,
    NSMotionUsageDescription: motion,
  },
});

const config: ExpoConfig = {
  name: "Pelada",
  slug: "pelada",
  scheme: "pelada",
  version: manifest.version,
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { "pt-BR": permissionTexts(reasons.pt), en: permissionTexts(reasons.en) },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: appleLinks ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "pt-BR", CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: palette.navy },
    // Without it, Android may hold back the notification of a match's end for minutes.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Added by Expo's template and libraries. The calendar's own form and the share sheet need none.
    blockedPermissions: [
      "READ_CALENDAR",
      "WRITE_CALENDAR",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: ["/j/", "/notices/"].map((pathPrefix) => ({
              scheme: "https",
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: "single", favicon: "./assets/favicon.png", lang: "pt-BR" },
  plugins: [
    // Built with the iOS 27 SDK, an app without the scene life cycle dies at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./plugins/release-key",
    "./plugins/links-once",
    "expo-font",
    "expo-asset",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Android draws only an icon's outline, so the launcher's would be a blank shape.
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: palette.brand,
        sounds: ["./assets/whistle.wav"],
      },
    ],
    "expo-background-task",
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
    [
      "expo-calendar",
      {
        calendarPermission: reasons.pt.calendar,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: reasons.pt.calendar,
        remindersPermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: reasons.pt.location,
        motionUsagePermission: reasons.pt.motion,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: palette.navy },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasMapsKey: Boolean(mapsKey) },
};

// Notifications are all local. The push entitlement would stop a free Apple account from building.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults["aps-environment"];
  return entitlements;
});
