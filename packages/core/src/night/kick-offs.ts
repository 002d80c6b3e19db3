import type { z } from "zod";
import { rowId } from "../engine/fields";
import type { Reader } from "../engine/query";
import type { GroupCommand } from "../people/access";
import type { InGame } from "../schedule/game";
import type { GameRecordInput } from "../schedule/game-record";
import { matchNumber, nightCommand } from "./night";
import { whoAre } from "./people";
import { matchesOf } from "./queue";
import { matchIdOf } from "./rows";
import type { Match } from "./rows";

// Phones with no signal each number their own matches from where they last heard. So an act names
// the kick-off that its phone saw, and follows it to whichever match that turned out to be.

export const kickOffOf = ({ id, kickOffIds }: Match) => kickOffIds[0] ?? id;

export const beganWith = ({ id, kickOffIds }: Match, kickOffId: string | undefined) =>
  kickOffId !== undefined && (id === kickOffId || kickOffIds.includes(kickOffId));

const aim = { number: matchNumber, kickOffId: rowId.optional() };

/** Something that happened in one match. */
export function matchCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  definition: Pick<
    GroupCommand<GameRecordInput<Shape & typeof aim>, InGame & { match: Match }>,
    "sees" | "reads" | "run"
  >,
) {
  type Input = GameRecordInput<Shape & typeof aim>;
  const aimOf = (input: Input) => input as GameRecordInput<typeof aim>;
  return nightCommand<Shape & typeof aim>(
    { ...shape, ...aim },
    {
      reads: definition.reads,
      sees(sight, input, opId) {
        const { sessionId, number } = aimOf(input);
        const match = sight.db.get("matches", matchIdOf(sessionId, number));
        const seen: object = match ? { kickOffId: kickOffOf(match) } : {};
        return { ...seen, ...definition.sees?.(sight, input, opId) } as Partial<Input>;
      },
      run(ctx, input, place) {
        const { sessionId, number, kickOffId } = aimOf(input);
        const match =
          ctx.where("matches", { sessionId }).find((each) => beganWith(each, kickOffId)) ??
          ctx.need("matches", matchIdOf(sessionId, number));
        definition.run(ctx, input, { ...place, match });
      },
    },
  );
}

/** Whether the later one began while the earlier could still be under way. */
export function atOneTime(one: Match, other: Match): boolean {
  const [first, second] = one.startedAt <= other.startedAt ? [one, other] : [other, one];
  // A match that only the night's end stopped says nothing of when it was over.
  const whistled = first.playedMs > 0 ? first.endedAt : null;
  const end = whistled ?? first.clockAt + (first.regulationSec + first.addedSec) * 1000;
  return second.startedAt < end;
}

/** The match that had some of this one's players, in other teams, at the same time. */
export function rivalOf(db: Reader, match: Match): Match | undefined {
  const rival = match.rivalId ? db.get("matches", match.rivalId) : undefined;
  const bothStand = rival?.calledOffAt === null && match.calledOffAt === null;
  return bothStand && atOneTime(rival, match) ? rival : undefined;
}

/** Those that have ended. Of two rivals, only the later counts until an admin says otherwise. */
export function countedMatches(db: Reader, sessionId: string): Match[] {
  const ended = matchesOf(db, sessionId).filter(({ state }) => state === "ended");
  const areRivals = (one: Match, other: Match) =>
    rivalOf(db, one)?.id === other.id || rivalOf(db, other)?.id === one.id;
  return ended.reduceRight<Match[]>(
    (later, match) => (later.some((each) => areRivals(match, each)) ? later : [match, ...later]),
    [],
  );
}

function shirtsIn(db: Reader, match: Match): Map<string, number> {
  const side = (ids: string[], shirt: number) =>
    whoAre(db, ids).map(({ id }) => [id, shirt] as const);
  return new Map([
    ...side(match.homePlayerIds, match.homeShirt),
    ...side(match.awayPlayerIds, match.awayShirt),
  ]);
}

/** The "same" teams may differ by a latecomer or a loan. A "clash" has someone in two shirts. */
export function compareTeams(db: Reader, one: Match, other: Match): "same" | "clash" | "apart" {
  const [ours, theirs] = [shirtsIn(db, one), shirtsIn(db, other)];
  const shared = [...ours.keys()].filter((id) => theirs.has(id));
  if (shared.length === 0) return "apart";
  const same =
    [one.homeShirt, one.awayShirt].every((shirt) =>
      [other.homeShirt, other.awayShirt].includes(shirt),
    ) &&
    shared.every((id) => ours.get(id) === theirs.get(id)) &&
    shared.length > Math.min(ours.size, theirs.size) / 2;
  return same ? "same" : "clash";
}
