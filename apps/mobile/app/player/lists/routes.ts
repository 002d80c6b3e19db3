import { PasteListScreen } from "./paste-list";

export const listsRoutes = {
  PasteList: { screen: PasteListScreen, linking: "g/:groupId/paste/:sessionId?" },
};
