import type * as Phone from "./draft-storage";

const KEY = "drafts";

/** The tab's own storage, which outlives a reload and goes when the tab is closed. */
export const readDrafts: typeof Phone.readDrafts = () =>
  JSON.parse(sessionStorage.getItem(KEY) ?? "{}") as Record<string, unknown>;

export const writeDrafts: typeof Phone.writeDrafts = (drafts) => {
  try {
    sessionStorage.setItem(KEY, JSON.stringify(drafts));
  } catch {
    // Megabytes were pasted. They stay on screen, and an older draft must not come back instead.
    sessionStorage.removeItem(KEY);
  }
};
