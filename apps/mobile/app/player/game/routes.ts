import { GameScreen } from "./game";

export const gameRoutes = {
  Game: { screen: GameScreen, linking: "g/:groupId/game/:sessionId" },
};
