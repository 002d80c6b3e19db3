import { NoticesRoute } from "./notices";

export const noticesRoutes = {
  Notices: { screen: NoticesRoute, linking: "notices/:open?" },
};
