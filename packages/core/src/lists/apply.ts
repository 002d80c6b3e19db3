import { z } from "zod";
import { setAnswer } from "../attendance/answer";
import { bringGuest } from "../attendance/guests";
import { listReads, preloadPeople } from "../attendance/places";
import { inOrder } from "../attendance/queues";
import { attendanceIdOf, isOnList } from "../attendance/rows";
import type { Attendance } from "../attendance/rows";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { personIn } from "../people/access";
import { leadTo } from "../people/twins";
import { gameCommand } from "../schedule/game";
import { aliasIdOf, learnAlias } from "./aliases";
import { peopleOfGame } from "./labels";
import { MAX_LIST_PEOPLE } from "./limits";
import { addedMeanwhile, addNameOnly, newcomer, personName } from "./name-only";

/** Null leaves the person's answer as it is. */
const answer = z.enum(["going", "declined"]).nullable();

const listed = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("known"), id: rowId, answer, alias: personName.optional() }),
  newcomer.extend({ kind: z.literal("nameOnly"), answer }),
  newcomer.extend({ kind: z.literal("guest") }),
]);

export type AcceptedLine = z.output<typeof listed>;

export const alreadyAnswered = (attendance: Attendance | undefined, given: "going" | "declined") =>
  given === "going" ? isOnList(attendance) : attendance?.status === "declined";

/** Carries out, in order, what an admin accepted in the preview of a pasted list. */
export const applyPastedList = gameCommand(
  { people: z.array(listed).min(1).max(MAX_LIST_PEOPLE) },
  {
    kind: "record",
    rank: "admin",
    reads: ({ groupId, sessionId, people }) => [
      query("memberships", { groupId, active: true }),
      ...listReads(sessionId),
      ...people.flatMap((line) => [
        byId("memberships", line.id),
        byId("attendances", attendanceIdOf(sessionId, line.id)),
        ...("alias" in line && line.alias ? [byId("aliases", aliasIdOf(groupId, line.alias))] : []),
      ]),
    ],
    run(ctx, { groupId, people }, { game }) {
      if (game.cancelledAt !== null) ctx.object("game_cancelled");
      preloadPeople(ctx, ctx.where("attendances", { sessionId: game.id }));
      const added = addedMeanwhile(
        peopleOfGame(ctx, groupId, game.id).filter(
          ({ active, kind }) => active || kind === "guest",
        ),
      );
      // Absentees who were waiting go first, or they would be promoted on their way out.
      const waiting = new Set(inOrder(ctx, game.id, "waitlist").map((each) => each.membershipId));
      const goesFirst = (line: AcceptedLine) =>
        line.kind === "known" && line.answer === "declined" && waiting.has(line.id);
      for (const line of [...people].sort((a, b) => Number(goesFirst(b)) - Number(goesFirst(a)))) {
        const found = line.kind === "known" ? undefined : added(line);
        if (found) leadTo(ctx, line.id, found);
        if (line.kind === "guest") {
          if (found) continue;
          const { id, name, keeper } = line;
          bringGuest(ctx, game, { id, name, hostId: null, position: keeper ? "GK" : null });
          continue;
        }
        const person =
          line.kind === "known"
            ? personIn(ctx, groupId, line.id)
            : (found ?? addNameOnly(ctx, groupId, line));
        // Someone who left after the preview must not cost the admin the rest of the list.
        if (!person.active && person.kind !== "guest") continue;
        if (line.kind === "known" && line.alias) learnAlias(ctx, person, line.alias);
        const attendance = ctx.get("attendances", attendanceIdOf(game.id, person.id));
        if (line.answer && !alreadyAnswered(attendance, line.answer)) {
          setAnswer(ctx, game, person, line.answer);
        }
      }
    },
  },
);
