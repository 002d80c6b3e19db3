/** What names a night, in a route and in every match op. */
export type NightIds = { groupId: string; sessionId: string };
