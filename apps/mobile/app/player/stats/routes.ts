import { PlayerProfileScreen } from "./player-profile";

export const statsRoutes = {
  PlayerProfile: { screen: PlayerProfileScreen, linking: "g/:groupId/player/:membershipId" },
};
