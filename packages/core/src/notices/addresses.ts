/** Enough of an id to find a notice in one person's inbox, and short enough for an SMS. */
const SHORT_ID_LENGTH = 8;

export const noticePath = (noticeId: string) => `/notices/${noticeId.slice(0, SHORT_ID_LENGTH)}`;

export const calendarFeedPath = (userId: string, key: string) => `/calendar/${userId}/${key}.ics`;

export const gameFilePath = (sessionId: string) => `/calendar/games/${sessionId}.ics`;
