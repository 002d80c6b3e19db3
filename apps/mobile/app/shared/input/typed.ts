import type { ParseKeys } from "i18next";
import { z } from "zod";

/** A text field that `read` turns into what core's `rule` takes. Any failure gets `message`. */
export function typed<Value>(
  rule: z.ZodType<Value>,
  message: ParseKeys,
  read: (text: string) => unknown = (text) => text,
) {
  return z
    .string()
    .transform(read)
    .refine((value) => rule.safeParse(value).success, message)
    .pipe(rule);
}

/** An empty field is null, while text that `parse` cannot read stays an error. */
export const unlessEmpty = (parse: (text: string) => unknown) => (text: string) =>
  text.trim() ? (parse(text) ?? undefined) : null;
