import { CreateGroupScreen } from "./create-group";

export const peopleRoutes = {
  CreateGroup: { screen: CreateGroupScreen, linking: "new" },
};
