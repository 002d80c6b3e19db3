import { FindKeeperScreen } from "./find-keeper";

export const keepersRoutes = {
  FindKeeper: { screen: FindKeeperScreen, linking: "g/:groupId/game/:sessionId/keepers" },
};
