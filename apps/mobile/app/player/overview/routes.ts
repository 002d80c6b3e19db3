import { EditGroupScreen } from "./edit-group";
import { GameScreen } from "./game";
import { GroupHomeScreen } from "./group-home";
import { PlayerProfileScreen } from "./player-profile";
import { PlayingDayScreen } from "./playing-day";
import { PlayingDaysScreen } from "./playing-days";

export const overviewRoutes = {
  GroupHome: { screen: GroupHomeScreen, linking: "g/:groupId" },
  EditGroup: { screen: EditGroupScreen, linking: "g/:groupId/edit" },
  PlayingDays: { screen: PlayingDaysScreen, linking: "g/:groupId/days" },
  PlayingDay: { screen: PlayingDayScreen, linking: "g/:groupId/days/:seriesId" },
  Game: { screen: GameScreen, linking: "g/:groupId/game/:sessionId" },
  PlayerProfile: { screen: PlayerProfileScreen, linking: "g/:groupId/player/:membershipId" },
};
