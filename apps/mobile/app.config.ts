import type { ExpoConfig } from "expo/config";
import palette from "./palette.json";

const server = process.env.EXPO_PUBLIC_API_URL;
// Both systems verify app links over HTTPS only.
const linkHost = server?.startsWith("https://") ? new URL(server).hostname : undefined;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const appId = process.env.APP_ID ?? "app.pelada";

const reasons = {
  pt: {
    location: "Sua localização serve para marcar a quadra no mapa e achar goleiros por perto.",
    calendar: "O acesso à agenda serve para adicionar os jogos que você escolher.",
  },
  en: {
    location: "Your location is used to pin the venue and to find goalkeepers nearby.",
    calendar: "Calendar access is used to add the games that you choose.",
  },
};

const permissionTexts = ({ location, calendar }: typeof reasons.pt) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: location,
    NSCalendarsUsageDescription: calendar,
    NSCalendarsFullAccessUsageDescription: calendar,
  },
});

const config: ExpoConfig = {
  name: "Pelada",
  slug: "pelada",
  scheme: "pelada",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { "pt-BR": permissionTexts(reasons.pt), en: permissionTexts(reasons.en) },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "pt-BR", CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: palette.navy },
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
    "expo-font",
    "expo-notifications",
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
    ["expo-calendar", { calendarPermission: reasons.pt.calendar }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: reasons.pt.location,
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

export default config;
