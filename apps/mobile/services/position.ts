export type Position = { lat: number; lng: number };

/** Indoors a fix may never come. */
export const FIX_TIMEOUT_MS = 15_000;
