import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { REGULATION_MIN } from "./clock";
import { atOneTime, beganWith, compareTeams, kickOffOf } from "./kick-offs";
import { playersOf } from "./line-ups";
import { MAX_MATCHES, matchNumber, nightCommand, preloadPeople, shirt } from "./night";
import { matchesOf, queueOf } from "./queue";
import { matchIdOf, MAX_TEAMS } from "./rows";
import type { Match } from "./rows";
import { liveEvents } from "./score";
import { followTeams, hasNoRepeats, playerIds } from "./teams";

const lineUp = z.object({ shirt, playerIds });

/** What the phone held as it kicked off. */
const kickOffSeen = z.object({
  id: rowId,
  /** The kick-offs of its latest match, and of the false start that this one replaces. */
  afterId: rowId.optional(),
  replacesId: rowId.optional(),
  /** In the order of the queue. */
  teams: z
    .array(lineUp)
    .max(MAX_TEAMS)
    .refine((teams) => hasNoRepeats(teams.map((team) => team.shirt))),
});

const isCalledOffBy = ({ calledOffAt }: Match, at: number) =>
  calledOffAt !== null && calledOffAt <= at;

/** Somebody tapped Começar and nothing else. */
const isUntouched = (ctx: Context, { id, state, playedMs }: Match) =>
  (state === "running" || playedMs === 0) && liveEvents(ctx, id).length === 0;

/** Gives a kick-off its place among the matches that other phones sent meanwhile. */
function place(ctx: Context, kicked: Match, seen: z.infer<typeof kickOffSeen>): void {
  const { sessionId } = kicked;
  const all = ctx.where("matches", { sessionId });
  const falseStart = all.find((each) => beganWith(each, seen.replacesId));
  if (falseStart && isCalledOffBy(falseStart, ctx.actedAt)) {
    const { id, number, kickOffIds } = falseStart;
    ctx.update("matches", id, { ...kicked, id, number, kickOffIds: [...kickOffIds, seen.id] });
    return;
  }

  const standing = matchesOf(ctx, sessionId);
  const known = standing.slice(0, standing.findIndex((each) => beganWith(each, seen.afterId)) + 1);
  const meanwhile = all.filter(
    (each) => !known.includes(each) && !isCalledOffBy(each, ctx.actedAt) && atOneTime(each, kicked),
  );
  preloadPeople(ctx, meanwhile.flatMap(playersOf));
  const same = meanwhile.find((each) => compareTeams(ctx, each, kicked) === "same");
  if (same) {
    ctx.update("matches", same.id, { kickOffIds: [...same.kickOffIds, seen.id] });
    return;
  }

  const taken = all.map(({ number }) => number);
  const number = taken.includes(kicked.number) ? Math.max(...taken) + 1 : kicked.number;
  if (number > MAX_MATCHES) refuse("invalid");
  const [rival, ...further] = meanwhile.filter(
    (each) => each.calledOffAt === null && compareTeams(ctx, each, kicked) === "clash",
  );
  // One of two rivals is taken for a false start, until a goal or its end shows that it was played.
  const rivalYields = rival && rival.startedAt < kicked.startedAt && isUntouched(ctx, rival);
  if (rivalYields) ctx.update("matches", rival.id, { calledOffAt: rival.clockAt });
  ctx.insert("matches", {
    ...kicked,
    id: matchIdOf(sessionId, number),
    number,
    kickOffIds: [seen.id],
    rivalId: rival?.id ?? null,
    calledOffAt: rival && !rivalYields ? ctx.actedAt : null,
  });
  // A long match can clash with several short ones.
  for (const { id, rivalId } of further)
    ctx.update("matches", id, { rivalId: rivalId ?? matchIdOf(sessionId, number) });
  if (matchesOf(ctx, sessionId).at(-1)?.number === number) followTeams(ctx, sessionId, seen.teams);
}

/** Two phones that kick off with the same teams at one time make one match, and otherwise two. */
export const startMatch = nightCommand(
  {
    number: matchNumber,
    home: lineUp,
    away: lineUp,
    regulationMin: z.int().min(REGULATION_MIN.least).max(REGULATION_MIN.most),
    phoneId: rowId.optional(),
    kickOff: kickOffSeen.optional(),
  },
  {
    sees({ db }, { sessionId, number }, id) {
      const latest = matchesOf(db, sessionId).at(-1);
      const falseStart = db.get("matches", matchIdOf(sessionId, number));
      return {
        kickOff: {
          id,
          ...(latest && latest.number !== number && { afterId: kickOffOf(latest) }),
          ...(falseStart && { replacesId: kickOffOf(falseStart) }),
          teams: queueOf(db, sessionId).map(({ shirt, playerIds }) => ({ shirt, playerIds })),
        },
      };
    },
    reads: ({ sessionId }) => [query("teams", { sessionId })],
    run(ctx, { groupId, sessionId, number, home, away, kickOff, ...input }, { me }) {
      const everyone = [...home.playerIds, ...away.playerIds];
      if (home.shirt === away.shirt || !hasNoRepeats(everyone)) refuse("invalid");
      const matches = ctx.where("matches", { sessionId });
      if (matches.some((each) => beganWith(each, kickOff?.id))) return;
      preloadPeople(ctx, everyone);
      // Two ids may since have turned out to be one person, who keeps the first place.
      const resolved = (ids: string[]) => [
        ...new Set(ids.map((each) => personIn(ctx, groupId, each).id)),
      ];
      const homePlayerIds = resolved(home.playerIds);
      const previous = matches.find((each) => beganWith(each, kickOff?.afterId));
      const match: Match = {
        id: matchIdOf(sessionId, number),
        groupId,
        sessionId,
        number,
        kickOffIds: [],
        rivalId: null,
        homeShirt: home.shirt,
        awayShirt: away.shirt,
        homePlayerIds,
        awayPlayerIds: resolved(everyone).slice(homePlayerIds.length),
        offIds: [],
        regulationSec: input.regulationMin * 60,
        addedSec: 0,
        state: "running",
        // A phone's clock that is set back must not change the order of its matches.
        startedAt: Math.max(ctx.actedAt, previous?.startedAt ?? 0),
        endedAt: null,
        playedMs: 0,
        clockAt: ctx.actedAt,
        scorerId: me.id,
        scorerPhoneId: input.phoneId ?? null,
        calledOffAt: null,
      };
      const known = matches.find((each) => each.number === number);
      if (kickOff) place(ctx, match, kickOff);
      else if (!known) ctx.insert("matches", match);
      else if (isCalledOffBy(known, ctx.actedAt)) ctx.update("matches", known.id, match);
    },
  },
);
