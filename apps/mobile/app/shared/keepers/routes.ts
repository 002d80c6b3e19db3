import { InviteScreen } from "./invite";
import { WeeklyBookingScreen } from "./weekly";

export const inviteRoutes = {
  Invite: { screen: InviteScreen, linking: "invite/:inviteId" },
  WeeklyBooking: { screen: WeeklyBookingScreen, linking: "weekly/:weeklyId" },
};
