import { CallsScreen } from "./board/board";
import { EditKeeperProfileScreen } from "./profile/edit-profile";

export const keeperRoutes = {
  Calls: { screen: CallsScreen, linking: "keeper/calls" },
  EditKeeperProfile: { screen: EditKeeperProfileScreen, linking: "keeper/profile/edit" },
};
