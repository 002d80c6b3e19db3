import { EditKeeperProfileScreen } from "./profile/edit-profile";

export const keeperRoutes = {
  EditKeeperProfile: { screen: EditKeeperProfileScreen, linking: "keeper/profile/edit" },
};
