import type { Topic } from "../engine/topic";

export const chat = { tables: {}, commands: {}, reactions: [], timers: [] } satisfies Topic;
