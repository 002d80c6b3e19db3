import { expect, it } from "vitest";
import { z } from "zod";
import { commands } from "../rulebook";
import { changesTo } from "./changes";

it("leaves out of an edit a field that has a default, and still checks one that is given", () => {
  const edit = changesTo(z.object({ name: z.string(), size: z.int().max(9).default(5) }));
  expect(edit.parse({ name: "Quinta" })).toStrictEqual({ name: "Quinta" });
  expect(edit.parse({ size: 7 })).toStrictEqual({ size: 7 });
  expect(edit.safeParse({ size: 10 }).success).toBe(false);
});

it("no command fills in the changes that its user did not make", () => {
  const edits = Object.entries(commands).flatMap(([name, { input }]) => {
    const { changes } = input.shape as Partial<Record<string, z.ZodType>>;
    return changes ? [[name, changes.safeParse({}).data ?? {}] as const] : [];
  });
  expect(edits.length).toBeGreaterThan(2);
  expect(edits.filter(([, filled]) => Object.keys(filled).length > 0)).toEqual([]);
});
