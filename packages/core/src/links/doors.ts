import { byId, query } from "../engine/query";
import type { ServerReader } from "../engine/query";
import { idOfSecret } from "../engine/secrets";
import { DAY } from "../engine/time";
import { listPathOf, listSecretOf } from "../lists/list-link";
import { actorWithNoAccount, membershipIdOf } from "../people/rows";
import type { Group, Membership } from "../people/rows";
import { currentGames, nextGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { linkIdOf } from "./rows";
import type { PersonLink } from "./rows";

export const NAMES_SHOW_FOR = 7 * DAY;

/** Who came, and by which link: a game's, or a personal one. */
export interface Caller {
  by: "list" | "person";
  secret: string;
  userId: string | null;
  browser: string | null;
  /** The game that their form or address is about. A personal link otherwise leads to the next. */
  sessionId?: string;
}

export function linkBehind(
  db: ServerReader,
  now: number,
  secret: string,
  kind: PersonLink["kind"],
) {
  const id = idOfSecret(secret);
  const link = id === null ? undefined : db.get("personLinks", linkIdOf(id));
  return link?.kind === kind && now < (link.expiresAt ?? Infinity) ? link : null;
}

function groupBehind(db: ServerReader, groupId: string, userId: string | null): Group | undefined {
  db.preload([
    byId("groups", groupId),
    byId("listLinks", groupId),
    query("heldNames", { groupId }),
    query("memberships", { groupId, active: true }),
    ...(userId ? [byId("memberships", membershipIdOf(groupId, userId))] : []),
  ]);
  return db.get("listLinks", groupId)?.enabled ? db.get("groups", groupId) : undefined;
}

interface Door {
  group: Group;
  game: Session | null;
  /** Whom an admin sent the link to. */
  vouched: Membership | null;
}

const isShown = (game: Session, now: number) => now < game.startsAt + NAMES_SHOW_FOR;

/** Whatever the game's age. */
function listDoor(db: ServerReader, { secret, userId }: Caller): Door | null {
  const sessionId = idOfSecret(secret.split(".")[0]);
  const game = sessionId === null ? undefined : db.get("sessions", sessionId);
  if (!game) return null;
  const group = groupBehind(db, game.groupId, userId);
  return group && listSecretOf(db, group, game.id) === secret
    ? { group, game, vouched: null }
    : null;
}

function personDoor(db: ServerReader, now: number, caller: Caller): Door | null {
  const link = linkBehind(db, now, caller.secret, "answer");
  const group = link && groupBehind(db, link.groupId, caller.userId);
  const vouched = group && db.get("memberships", link.membershipId);
  if (!link || !group || !vouched?.active) return null;
  if (!caller.sessionId) return { group, game: nextGame(db, group.id, now), vouched };
  const meant = db.get("sessions", caller.sessionId);
  const isTheirs = meant?.groupId === group.id && isShown(meant, now);
  return { group, game: isTheirs ? meant : null, vouched };
}

function whoComes(db: ServerReader, door: Door, { userId, browser }: Caller) {
  const groupId = door.group.id;
  const hold = db.where("heldNames", { groupId }).find((each) => each.browser === browser);
  const held = door.vouched ?? (hold && db.get("memberships", hold.id)) ?? null;
  const own = userId === null ? undefined : db.get("memberships", membershipIdOf(groupId, userId));
  // A personal link answers for its person even in an admin's browser.
  const asMember = own?.active && !door.vouched;
  return {
    ...door,
    /** The name with no account that this caller may answer for. */
    held,
    me: asMember ? own : held,
    /** Anyone with a game's link can pick a name, so that alone shows no money. */
    isProven: !!asMember || !!door.vouched || (!!hold && hold.how !== "picked"),
    /** Who the commands and views take them for. Null if they have yet to say. */
    actor: held && !asMember ? actorWithNoAccount(held.id) : userId,
  };
}

/** Null for a link that is wrong, revoked or expired, or while the group has these links off. */
export function doorOf(db: ServerReader, now: number, caller: Caller) {
  const door = caller.by === "list" ? listDoor(db, caller) : personDoor(db, now, caller);
  const hasExpired = caller.by === "list" && door?.game && !isShown(door.game, now);
  return door && !hasExpired ? whoComes(db, door, caller) : null;
}

/**
 * Where an old game's link leads someone whom the group knows. A link that an admin replaced is
 * meant to reach only those who are sent it.
 */
export function onwardView(db: ServerReader, now: number, caller: Caller) {
  const door = caller.by === "list" ? listDoor(db, caller) : null;
  if (!door || takesAnswers(door, now) || !whoComes(db, door, caller).me?.active) return null;
  const { group } = door;
  const next = currentGames(db, group.id).find((game) => takesAnswers({ group, game }, now));
  if (!next || db.get("listLinks", group.id)?.replaced[next.id]) return null;
  return { path: listPathOf(db, group, next.id), date: next.date, startTime: next.startTime };
}

export type Entrance = NonNullable<ReturnType<typeof doorOf>>;

export const takesAnswers = ({ group, game }: Pick<Entrance, "group" | "game">, now: number) =>
  game !== null && game.cancelledAt === null && !group.archived && now < game.startsAt;
