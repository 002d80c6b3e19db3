/** A phone's app is never reloaded, so its drafts stay in memory. */
export const readDrafts = (): Record<string, unknown> => ({});
export const writeDrafts: (drafts: Record<string, unknown>) => void = () => undefined;
