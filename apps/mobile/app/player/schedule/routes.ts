import { ScheduleScreen } from "./schedule";

export const scheduleRoutes = {
  Schedule: { screen: ScheduleScreen, linking: "g/:groupId/schedule" },
};
