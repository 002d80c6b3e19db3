import type { Topic } from "../engine/topic";

export const keepers = { tables: {}, commands: {}, reactions: [], timers: [] } satisfies Topic;
