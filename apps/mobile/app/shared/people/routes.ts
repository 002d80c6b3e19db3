import { DeleteAccountScreen } from "./delete-account";
import { EditProfileScreen } from "./edit-profile";

export const accountRoutes = {
  EditProfile: { screen: EditProfileScreen, linking: "account/profile" },
  DeleteAccount: { screen: DeleteAccountScreen, linking: "account/delete" },
};
