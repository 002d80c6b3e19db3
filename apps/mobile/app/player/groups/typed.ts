import type { ParseKeys } from "i18next";
import { z } from "zod";

/** A text field that `read` turns into what core's `rule` takes. Any failure gets `message`. */
export function typed<Value>(
  rule: z.ZodType<Value>,
  message: ParseKeys,
  read: (text: string) => unknown = (text) => text,
) {
  return z.string().transform((text, ctx) => {
    const result = rule.safeParse(read(text));
    if (result.success) return result.data;
    ctx.addIssue(message);
    return z.NEVER;
  });
}

/** An empty field is null, while text that `parse` cannot read stays an error. */
export const unlessEmpty = (parse: (text: string) => unknown) => (text: string) =>
  text.trim() ? (parse(text) ?? undefined) : null;
