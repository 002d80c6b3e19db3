import type { Topic } from "../engine/topic";

export const money = { tables: {}, commands: {}, reactions: [], timers: [] } satisfies Topic;
