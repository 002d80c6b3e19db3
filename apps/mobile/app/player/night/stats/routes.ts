import { SeasonArchiveScreen } from "./season-archive";

export const statsRoutes = {
  SeasonArchive: { screen: SeasonArchiveScreen, linking: "g/:groupId/seasons" },
};
