import { SettingsScreen } from "./settings";

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: "account" },
};
