import { z } from "zod";

/**
 * The input of an edit: any of these fields, and none that was left out. `partial()` alone would
 * fill in defaults, and so reset what the edit never touched.
 */
export function changesTo<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) {
  const bare = Object.entries(fields.shape).map(([name, field]) => [
    name,
    field instanceof z.ZodDefault || field instanceof z.ZodPrefault ? field.unwrap() : field,
  ]);
  return z.object(Object.fromEntries(bare) as Shape).partial();
}
