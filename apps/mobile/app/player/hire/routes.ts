import { InviteScreen } from "./invite";
import { FindKeeperScreen } from "./find-keeper";

export const hireRoutes = {
  Invite: { screen: InviteScreen, linking: "invite/:inviteId" },
  FindKeeper: { screen: FindKeeperScreen, linking: "g/:groupId/game/:sessionId/keepers" },
};
