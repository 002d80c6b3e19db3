import type { Topic } from "../engine/topic";

export const match = { tables: {}, commands: {}, reactions: [], timers: [] } satisfies Topic;
