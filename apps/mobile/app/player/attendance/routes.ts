import { CheckInScreen } from "./check-in";

export const attendanceRoutes = {
  CheckIn: { screen: CheckInScreen, linking: "g/:groupId/game/:sessionId/check-in" },
};
