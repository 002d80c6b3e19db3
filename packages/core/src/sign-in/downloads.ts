import { z } from "zod";

/** A browser inside another app cannot save a file that a page made, so it gets a link to one. */
export const DOWNLOAD_TYPES = {
  png: "image/png",
  csv: "text/csv; charset=utf-8",
  ics: "text/calendar; charset=utf-8",
};

export const DOWNLOAD_MINUTES = 10;
export const MAX_DOWNLOAD_BYTES = 3 * 1024 * 1024;

export const downloadRequestSchema = z.object({
  name: z.string().regex(/^[a-z\d-]{1,100}\.(?:png|csv|ics)$/),
  base64: z.base64().max((MAX_DOWNLOAD_BYTES / 3) * 4),
});

export const downloadAnswerSchema = z.object({ path: z.string() });
