import { InviteScreen } from "./invite";

export const inviteRoutes = {
  Invite: { screen: InviteScreen, linking: "invite/:inviteId" },
};
