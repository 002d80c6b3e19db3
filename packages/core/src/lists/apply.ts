import { z } from "zod";
import { makeGuest } from "../attendance/guests";
import { isOwnAnswer } from "../attendance/own-answer";
import { listReads, preloadPeople } from "../attendance/places";
import { rewriteList } from "../attendance/rewrite";
import type { Rewriting } from "../attendance/rewrite";
import { attendanceIdOf } from "../attendance/rows";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { personIn } from "../people/access";
import { editsRead } from "../people/edits";
import { editPerson } from "../people/members";
import type { Membership } from "../people/rows";
import { bearerOf } from "../people/takeovers";
import { leadTo } from "../people/twins";
import { gameCommand } from "../schedule/game";
import type { InGame } from "../schedule/game";
import { aliasIdOf, learnAlias } from "./aliases";
import { peopleOfGame } from "./labels";
import { MAX_LIST_PEOPLE } from "./limits";
import { addedMeanwhile, addNameOnly, newcomer, personName } from "./name-only";

/** Null leaves the person's answer as it is. */
const answer = z.enum(["going", "declined", "none"]).nullable();
const hostId = rowId.optional();

const listed = z.discriminatedUnion("kind", [
  z.object({
    ...{ kind: z.literal("known"), id: rowId, answer, hostId },
    alias: personName.optional(),
    inGoal: z.boolean().optional(),
    /** When the answer that the preview showed was given, or 0. */
    sawAnswerOf: z.number().optional(),
  }),
  newcomer.extend({ kind: z.literal("nameOnly"), answer }),
  newcomer.extend({ kind: z.literal("guest"), hostId }),
]);

export type AcceptedLine = z.output<typeof listed>;

/** Those on the pasted list, and those who are taken off the game's. */
const MAX_CHANGED = 3 * MAX_LIST_PEOPLE;

const whoIs = (ctx: Context, groupId: string, id: string) =>
  bearerOf(ctx, personIn(ctx, groupId, id));

/** The admin was asked about the answers that they saw. One that they could not see stands. */
function answeredUnseen(ctx: Context, { game, me }: InGame, person: Membership, saw?: number) {
  const attendance = ctx.get("attendances", attendanceIdOf(game.id, person.id));
  if (saw === undefined || !attendance || person.id === me.id) return false;
  return (attendance.answeredAt ?? 0) > saw && isOwnAnswer(ctx, attendance);
}

function makeNewcomers(ctx: Context, place: InGame, people: AcceptedLine[]): void {
  const { group, game } = place;
  const added = addedMeanwhile(
    peopleOfGame(ctx, group.id, game.id).filter(({ active, kind }) => active || kind === "guest"),
  );
  for (const line of people) {
    if (line.kind === "known") continue;
    const found = added(line);
    const { id, name, keeper } = line;
    if (found) leadTo(ctx, id, found);
    else if (line.kind === "nameOnly") addNameOnly(ctx, group.id, line, place.me);
    else makeGuest(ctx, game, { id, name, hostId: null, position: keeper ? "GK" : null });
  }
}

function rewritingOf(ctx: Context, place: InGame, line: AcceptedLine): Rewriting[] {
  const person = whoIs(ctx, place.group.id, line.id);
  // Someone who left after the preview must not cost the admin the rest of the list.
  if (!person.active && person.kind !== "guest") return [];
  if (line.kind !== "known") return [{ person, answer: "answer" in line ? line.answer : "going" }];
  if (line.alias) learnAlias(ctx, person, line.alias);
  if (answeredUnseen(ctx, place, person, line.sawAnswerOf)) return [];
  return [{ person, answer: line.answer, inGoal: line.inGoal }];
}

function setHostOf(ctx: Context, groupId: string, line: AcceptedLine): void {
  if (line.kind === "nameOnly" || !line.hostId) return;
  const [guest, host] = [whoIs(ctx, groupId, line.id), whoIs(ctx, groupId, line.hostId)];
  if (guest.kind === "guest" && host.active) editPerson(ctx, guest, { hostId: host.id });
}

/** Carries out what an admin accepted in the preview of a pasted list. */
export const applyPastedList = gameCommand(
  {
    people: z.array(listed).max(MAX_CHANGED),
    order: z
      .object({ ids: z.array(rowId).max(MAX_LIST_PEOPLE), playing: z.int().min(0).optional() })
      .optional(),
  },
  {
    kind: "record",
    rank: "admin",
    reads: ({ groupId, sessionId, people, order }) => [
      query("memberships", { groupId, active: true }),
      ...listReads(sessionId),
      ...(order?.ids ?? []).map((id) => byId("memberships", id)),
      ...people.flatMap((line) => [
        byId("memberships", line.id),
        byId("attendances", attendanceIdOf(sessionId, line.id)),
        ...("alias" in line && line.alias ? [byId("aliases", aliasIdOf(groupId, line.alias))] : []),
        ...("hostId" in line && line.hostId ? [editsRead("memberships", line.id)] : []),
      ]),
    ],
    run(ctx, { groupId, people, order }, place) {
      const { game } = place;
      if (game.cancelledAt !== null) ctx.object("game_cancelled");
      preloadPeople(ctx, ctx.where("attendances", { sessionId: game.id }));
      makeNewcomers(ctx, place, people);
      const changes = people.flatMap((line) => rewritingOf(ctx, place, line));
      const ids = order?.ids.map((id) => whoIs(ctx, groupId, id).id) ?? [];
      rewriteList(ctx, game, changes, { ...order, ids });
      for (const line of people) setHostOf(ctx, groupId, line);
    },
  },
);
