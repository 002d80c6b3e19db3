import { PlayerProfileScreen } from "./player-profile";
import { SeasonArchiveScreen } from "./season-archive";

export const statsRoutes = {
  PlayerProfile: { screen: PlayerProfileScreen, linking: "g/:groupId/player/:membershipId" },
  SeasonArchive: { screen: SeasonArchiveScreen, linking: "g/:groupId/seasons" },
};
