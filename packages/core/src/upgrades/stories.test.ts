import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { commandOf } from "../sync";
import type { Op } from "../sync";
import { memoryBackend, Phone } from "../testing";
import { upgradeOp } from "./apply";

const FIXTURES = new URL("../../../../fixtures/", import.meta.url);
const versions = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

/** The ids of notices that the sweep makes differ from run to run of the rules. */
const MAY_FIND_NOTHING = ["seeNotices"];

interface Stories {
  /** Commands that changed nothing in their story when it was recorded. */
  idle?: string[];
  acts: (Op & { userId: string })[];
  stories: number[][];
}

function fieldsOf(value: unknown, path = ""): string[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) =>
    inner === undefined ? [] : [path + name, ...fieldsOf(inner, `${path}${name}.`)],
  );
}

/** What the op says and today's command would not hear. */
function unheard(op: Op): string[] {
  const heard = fieldsOf(commandOf(op)?.input.safeParse(op.input).data);
  return fieldsOf(op.input).filter((field) => !heard.includes(field));
}

describe.each(versions)("unsent ops of %s", (version) => {
  const read = (name: string): unknown =>
    JSON.parse(readFileSync(new URL(`${version}/${name}`, FIXTURES), "utf8"));
  const { protocol = 1 } = read("release.json") as { protocol?: number };
  const { acts, stories, idle = [] } = read("stories.json") as Stories;
  const told = stories.map((places) => places.flatMap((place) => acts[place] ?? []));

  it.each(told.map((story, index) => [story.at(-1)?.command, index, story] as const))(
    "are upgraded and accepted, up to %s (story %i)",
    async (_command, _index, story) => {
      const backend = memoryBackend();
      const { service, clock, store } = backend;
      for (const { userId, ...made } of story) {
        clock.set(made.actedAt);
        await service.sweep();
        const { rows } = await new Phone(backend, userId).sync();
        const op = upgradeOp(protocol, made, rows, userId);
        if (!op) continue;
        const before = store.rows.all();
        const [result] = await service.push(userId, [op]);

        const hint = `${made.command} needs an upgrade: ${JSON.stringify(op.input)}`;
        expect(result?.refusal, hint).toBeNull();
        expect(unheard(op), hint).toEqual([]);
        if (made.id !== story.at(-1)?.id || [...MAY_FIND_NOTHING, ...idle].includes(made.command))
          continue;
        expect(store.rows.all(), hint).not.toEqual(before);
      }
    },
  );
});
