export interface GameIds {
  groupId: string;
  sessionId: string;
}

export interface Reminder extends GameIds {
  kind: string;
  at: number;
  title: string;
  body: string;
}

/** "blocked" can be undone only in the system's settings. A browser has "none". */
export type Permission = "granted" | "askable" | "blocked" | "none";
