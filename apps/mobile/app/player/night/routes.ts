import { DrawScreen } from "./draw";
import { LiveMatchScreen } from "./live-match";
import { NightSummaryScreen } from "./night-summary";

export const nightRoutes = {
  Draw: {
    screen: DrawScreen,
    linking: "g/:groupId/night/:sessionId/draw",
    // From iOS 26 a swipe anywhere goes back, which would take the sideways drag of a player.
    options: { fullScreenGestureEnabled: false },
  },
  LiveMatch: { screen: LiveMatchScreen, linking: "g/:groupId/night/:sessionId/live" },
  NightSummary: { screen: NightSummaryScreen, linking: "g/:groupId/night/:sessionId/summary" },
};
