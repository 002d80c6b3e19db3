import { CheckInScreen } from "./check-in";
import { GameScreen } from "./game";

export const gameRoutes = {
  Game: { screen: GameScreen, linking: "g/:groupId/game/:sessionId" },
  CheckIn: { screen: CheckInScreen, linking: "g/:groupId/game/:sessionId/check-in" },
};
