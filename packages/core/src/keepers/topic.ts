import type { Topic } from "../engine/topic";
import { invites, keeperProfiles, keeperTies, ownerBlocks, ownerRecords } from "./rows";

export const keepers = {
  tables: { keeperProfiles, ownerRecords, invites, keeperTies, ownerBlocks },
  commands: {},
  reactions: [],
  timers: [],
} satisfies Topic;
