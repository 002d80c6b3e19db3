import { CreateGroupScreen } from "./create-group";
import { EditGroupScreen } from "./edit-group";
import { GroupHomeScreen } from "./group-home";

export const groupsRoutes = {
  GroupHome: { screen: GroupHomeScreen, linking: "g/:groupId" },
  CreateGroup: { screen: CreateGroupScreen, linking: "new" },
  EditGroup: { screen: EditGroupScreen, linking: "g/:groupId/edit" },
};
