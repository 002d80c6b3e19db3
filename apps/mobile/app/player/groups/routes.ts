import { GroupHomeScreen } from "./group-home";

export const groupsRoutes = {
  GroupHome: { screen: GroupHomeScreen, linking: "g/:groupId" },
};
