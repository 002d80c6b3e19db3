import { z } from "zod";
import { cleanText } from "../input";

/** The id of a row that exists. Lower case only, so that one row has one spelling. */
export const rowId = z.uuid().lowercase();

/** An id that a device made. It is random, so it can never take the place of a derived one. */
export const newRowId = z.uuidv4().lowercase();

/** One line that a person typed. */
export const line = (max: number, min = 1) =>
  z
    .string()
    .max(max * 4)
    .overwrite((text) => cleanText(text))
    .min(min)
    .max(max);

export const cents = z.int().min(1).max(100_000_000);
export const isoDate = z.iso.date();
export const clockTime = z.iso.time({ precision: -1 });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
