import { DeleteAccountScreen } from "./delete-account";
import { EditProfileScreen } from "./edit-profile";
import { SettingsScreen } from "./settings";

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: "account" },
  EditProfile: { screen: EditProfileScreen, linking: "account/profile" },
  DeleteAccount: { screen: DeleteAccountScreen, linking: "account/delete" },
};
