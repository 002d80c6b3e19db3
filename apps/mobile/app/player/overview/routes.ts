import { EditGroupScreen } from "./edit-group";
import { GameScreen } from "./game";
import { GroupHomeScreen } from "./group-home";
import { PlayerProfileScreen } from "./player-profile";

export const overviewRoutes = {
  GroupHome: { screen: GroupHomeScreen, linking: "g/:groupId" },
  EditGroup: { screen: EditGroupScreen, linking: "g/:groupId/edit" },
  Game: { screen: GameScreen, linking: "g/:groupId/game/:sessionId" },
  PlayerProfile: { screen: PlayerProfileScreen, linking: "g/:groupId/player/:membershipId" },
};
