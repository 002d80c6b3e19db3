import { answer } from "../attendance/answer";
import { seeGame } from "../attendance/seen";
import type { Context } from "../engine/context";
import type { ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { DAY } from "../engine/time";
import { isSameName, wordsOf } from "../lists/likeness";
import { addNameOnly } from "../lists/name-only";
import { roster } from "../people/access";
import { joinGroup } from "../people/invite";
import { actorWithNoAccount, membershipIdOf } from "../people/rows";
import type { Membership } from "../people/rows";
import { displayName } from "../people/views";
import { doorOf, takesAnswers } from "./doors";
import type { Caller, Entrance } from "./doors";
import { errand } from "./errand";
import { freeNames } from "./game-page";
import type { HeldName } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    name_taken: true;
    too_many_names: true;
  }
}

/** More than a new group's whole roster, and few enough for an admin to remove by hand. */
export const NEW_NAMES_A_DAY = 40;

interface Newcomer {
  id: string;
  typed?: string;
  keeper?: boolean;
}

export interface GivenAnswer {
  going: boolean;
  /** What the page showed: the game's revision, and whether they had come off the waitlist. */
  revision: number;
  sawPromotion: boolean;
  /** From someone whom the page does not know yet: a name from the list, or one typed. */
  as?: Newcomer;
}

function bearersOf(db: ServerReader, groupId: string, typed: string): Membership[] {
  const words = wordsOf(typed);
  const isTheirs = (name: string | null) => isSameName(words, wordsOf(name ?? ""));
  return roster(db, groupId).filter((person) =>
    [person.name, person.nickname, displayName(person)].some(isTheirs),
  );
}

/** A browser holds one name in a group, and a name has one browser. */
function hold(ctx: Context, { id, groupId }: Membership, browser: string, how: HeldName["how"]) {
  const holds = ctx.where("heldNames", { groupId });
  const own = holds.find((each) => each.id === id && each.browser === browser);
  if (own?.how === "picked") ctx.update("heldNames", id, { how });
  if (own) return;
  for (const each of holds) {
    if (each.id === id || each.browser === browser) ctx.remove("heldNames", each.id);
  }
  ctx.insert("heldNames", { id, groupId, browser, how, since: ctx.now });
}

function takeName(ctx: Context, groupId: string, browser: string, as: Newcomer) {
  const { id, typed, keeper = false } = as;
  const free = freeNames(ctx, groupId).find((person) => person.id === id);
  if (free) {
    hold(ctx, free, browser, "picked");
    return;
  }
  if (typed === undefined || bearersOf(ctx, groupId, typed).length > 0) refuse("name_taken");
  const added = ctx
    .where("heldNames", { groupId })
    .filter(({ how, since }) => how === "added" && since > ctx.now - DAY);
  if (added.length >= NEW_NAMES_A_DAY) refuse("too_many_names");
  hold(ctx, addNameOnly(ctx, groupId, { id, name: typed, keeper }), browser, "added");
}

function enter(ctx: Context<string>, caller: Caller, door: Entrance, { as }: GivenAnswer): void {
  const { group, game, me, vouched, actor } = door;
  const { browser, userId } = caller;
  if (game?.cancelledAt) refuse("game_cancelled");
  if (!takesAnswers(door, ctx.now)) refuse("list_closed");
  if (me && !me.active) refuse("removed_from_group");
  // Another request from this browser, a moment earlier, gave it a name.
  if (actor !== null && actor !== ctx.userId) refuse("already_exists");
  if (vouched && browser && !userId) hold(ctx, vouched, browser, "sent");
  if (me) return;
  if (actor !== null) joinGroup.run(ctx, { code: group.inviteCode });
  else if (browser && as) takeName(ctx, group.id, browser, as);
  else refuse("not_allowed");
}

/** "Vou" or "Não vou" from a page. Null if the link leads to no game, or nobody is named. */
export function answerErrand(db: ServerReader, now: number, caller: Caller, given: GivenAnswer) {
  const door = doorOf(db, now, caller);
  if (!door?.game) return null;
  const [groupId, sessionId] = [door.group.id, door.game.id];
  // Someone who types a name that is on the list means that one.
  const [bearer, another] = given.as?.typed ? bearersOf(db, groupId, given.as.typed) : [];
  const as = bearer && !another ? { id: bearer.id } : given.as;
  const actor = door.actor ?? (as && actorWithNoAccount(as.id));
  if (!actor) return null;
  const membershipId = membershipIdOf(groupId, actor);
  const { going, revision, sawPromotion } = given;
  const promotedIds = sawPromotion ? [membershipId] : [];
  return errand(
    groupId,
    actor,
    (ctx) => {
      const still = doorOf(ctx, ctx.now, { ...caller, sessionId }) ?? refuse("not_found");
      enter(ctx, caller, still, { ...given, as });
    },
    (ctx) => answer.run(ctx, { groupId, sessionId, membershipId, going, revision }),
    (ctx) => seeGame.run(ctx, { groupId, sessionId, revision, promotedIds }),
  );
}
