import type { Topic } from "../engine/topic";

export const lists = { tables: {}, commands: {}, reactions: [], timers: [] } satisfies Topic;
