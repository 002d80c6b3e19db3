import { answer } from "../attendance/answer";
import { addGuest } from "../attendance/guests";
import { attendanceIdOf, isOnList } from "../attendance/rows";
import type { Context } from "../engine/context";
import type { ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { foldText } from "../input";
import { doorOf, takesAnswers } from "./doors";
import type { Caller, Entrance } from "./doors";
import { errand } from "./errand";

const PAST_GUESTS_SHOWN = 3;

const guestsEver = (db: ServerReader, hostId: string) =>
  db
    .where("memberships", { hostId })
    .filter(({ kind, linkedTo, name }) => kind === "guest" && linkedTo === null && name !== null)
    .sort((a, b) => b.joinedAt - a.joinedAt);

/** The caller's guests in this game, and whom they can bring. Null if there is nothing to offer. */
export function ownGuestsOf(db: ServerReader, now: number, door: Entrance) {
  const { group, game, me } = door;
  if (!game || !me?.active || !takesAnswers(door, now)) return null;
  const onList = db.where("attendances", { sessionId: game.id }).filter(isOnList);
  const placeOf = (id: string) => onList.find(({ membershipId }) => membershipId === id);
  const all = guestsEver(db, me.id).map(({ id, name }) => ({
    name: name ?? "",
    place: placeOf(id),
  }));
  const listed = all.flatMap(({ name, place }) =>
    place ? { name, waiting: place.status === "waitlist" } : [],
  );
  const canBring =
    group.guestsAllowed &&
    listed.length < group.guestsEach &&
    now >= game.opensAt &&
    !!placeOf(me.id);
  if (!canBring && listed.length === 0) return null;
  const past = all.filter(({ place }) => !place).slice(0, PAST_GUESTS_SHOWN);
  return { listed, canBring, past: past.map(({ name }) => name) };
}

export interface GuestAnswer {
  name: string;
  going: boolean;
  /** Used only if they have never brought anyone by this name. */
  newId: string;
}

/** A guest goes by name, so that one who comes again keeps their history, and two taps add one. */
export function guestErrand(db: ServerReader, now: number, caller: Caller, given: GuestAnswer) {
  const door = doorOf(db, now, caller);
  if (!door?.game || !door.me || !door.actor) return null;
  const { name, going, newId } = given;
  const [hostId, game] = [door.me.id, { groupId: door.group.id, sessionId: door.game.id }];
  return errand(game.groupId, door.actor, (ctx: Context<string>) => {
    const still = doorOf(ctx, ctx.now, { ...caller, sessionId: game.sessionId });
    if (still?.me?.id !== hostId) refuse("not_found");
    if (!takesAnswers(still, ctx.now)) refuse("list_closed");
    const namesakes = guestsEver(ctx, hostId).filter(
      (each) => foldText(each.name ?? "") === foldText(name),
    );
    const isListed = ({ id }: { id: string }) => {
      const place = ctx.get("attendances", attendanceIdOf(game.sessionId, id));
      return !!place && isOnList(place);
    };
    const guest = namesakes.find(isListed) ?? namesakes[0];
    if (guest) answer.run(ctx, { ...game, membershipId: guest.id, going });
    else if (going)
      addGuest.run(ctx, addGuest.input.parse({ ...game, guestId: newId, name, hostId }));
  });
}
