import type { Upgrade } from "../upgrade";

export const chat: Upgrade = {
  rows: { channels: (channel) => ({ ...channel, keeperWrote: 0, groupWrote: 0, urgentAt: null }) },
};
