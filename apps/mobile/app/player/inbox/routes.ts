import { InboxRoute } from "./inbox";

export const inboxRoutes = {
  Inbox: { screen: InboxRoute, linking: "notices/:open?" },
};
