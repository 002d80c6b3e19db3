import { configure } from "@testing-library/react-native";
import { setLanguage } from "@/locales";
import "@/locales/signed-in";
import { resetDevice } from "./device";
import "./notifications";

jest.mock("expo-sqlite", () => jest.requireActual("./sqlite"));
jest.mock("expo-secure-store", () => jest.requireActual("./secure-store"));
jest.mock("@react-native-community/netinfo", () => jest.requireActual("./netinfo"));
jest.mock("expo-notifications", () => jest.requireActual("./notifications"));
jest.mock("expo-audio", () => {
  const player = { seekTo: async () => undefined, play: jest.fn() };
  return { useAudioPlayer: () => player, setAudioModeAsync: async () => undefined };
});
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock("react-native-maps", () => jest.requireActual("./maps"));
jest.mock("socket.io-client", () => jest.requireActual("./server"));
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => {
  const { randomBytes, randomFillSync, randomUUID } = jest.requireActual("node:crypto");
  return { randomUUID, getRandomBytes: randomBytes, getRandomValues: randomFillSync };
});
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "pt", languageTag: "pt-BR" }]),
  useLocales: () => null,
  getCalendars: jest.fn(() => [{ timeZone: "America/Sao_Paulo" }]),
}));
jest.mock("expo-clipboard", () => {
  let copied = "";
  return {
    getStringAsync: jest.fn(async () => copied),
    setStringAsync: jest.fn(async (text) => {
      copied = text;
      return true;
    }),
  };
});
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("expo-linking", () => {
  const getLinkingURL = jest.fn(() => null);
  return {
    getLinkingURL,
    clearInitialURL: () => getLinkingURL.mockReturnValue(null),
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});
// Jest cannot run a dynamic import.
jest.mock("@/services/towns", () => ({
  loadTowns: async () => jest.requireActual("@pelada/core/towns"),
}));
// Icons would otherwise set state when their font arrives, after a test has ended.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: () => [true] }));

// The default of one second is shorter than a first render on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// React notes a stack for each element that it makes, and Jest would have that be 100 frames.
Error.stackTraceLimit = 12;

beforeEach(() => {
  resetDevice();
  setLanguage(null);
});
