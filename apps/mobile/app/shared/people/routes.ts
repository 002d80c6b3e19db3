import { ContactsScreen } from "./contacts";
import { DeleteAccountScreen } from "./delete-account";
import { EditProfileScreen } from "./edit-profile";

export const accountRoutes = {
  EditProfile: { screen: EditProfileScreen, linking: "account/profile" },
  Contacts: { screen: ContactsScreen, linking: "account/contacts" },
  DeleteAccount: { screen: DeleteAccountScreen, linking: "account/delete" },
};
