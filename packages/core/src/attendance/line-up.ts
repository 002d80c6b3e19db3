import type { Reader } from "../engine/query";
import type { Session } from "../schedule/rows";
import { inOrder, isRegularAt, monthlyFirstUntil, placesOn, sideOnList, sidesOf } from "./queues";

export interface Seat {
  /** The person's. */
  id: string;
  inGoal: boolean;
  confirmed: boolean;
  regular: boolean;
}

/** A game's list as one queue: the confirmed, the waiting, and those not placed yet. */
export interface Seating {
  game: Session;
  seats: Seat[];
  hired: number;
  /** Free places on the line are being kept for the regulars. */
  regularsOnly: boolean;
}

export interface Order {
  /** In the order that they should have. Whoever is left out keeps their position. */
  ids: readonly string[];
  /** How many of them, from the first, are meant to play even in places kept for the regulars. */
  playing?: number;
}

export function seatingOf(db: Reader, game: Session, now: number): Seating {
  const seats = (["confirmed", "waitlist", "sending"] as const).flatMap((status) =>
    inOrder(db, game.id, status).map((each) => ({
      id: each.membershipId,
      inGoal: each.inGoal,
      confirmed: status === "confirmed",
      regular: isRegularAt(db, game, each),
    })),
  );
  const hired = inOrder(db, game.id, "hired").length;
  return { game, seats, hired, regularsOnly: monthlyFirstUntil(game, now) !== null };
}

/** The list as it will be: in this order, with every place filled that can be, and none over. */
export function lineUp(seating: Seating, { ids, playing }: Order = { ids: [] }): Seat[] {
  const { game, seats, hired, regularsOnly } = seating;
  const rank = new Map(ids.map((id, index) => [id, index]));
  const rankOf = ({ id }: Seat) => rank.get(id) ?? -1;
  return sidesOf(game).flatMap((side) => {
    const queue = seats.filter((seat) => sideOnList(game, seat) === side);
    const ordered = queue.filter(({ id }) => rank.has(id)).sort((a, b) => rankOf(a) - rankOf(b));
    const places = placesOn(game, side);
    // A hired keeper takes nobody's place.
    const held = Math.min(places, queue.filter(({ confirmed }) => confirmed).length);
    let room = side === "goal" ? Math.max(places - hired, held) : places;
    const mayPlay = (seat: Seat) =>
      side === "goal" ||
      !regularsOnly ||
      seat.regular ||
      (playing !== undefined && rank.has(seat.id) ? rankOf(seat) < playing : seat.confirmed);
    return queue
      .map((seat) => (rank.has(seat.id) ? (ordered.shift() ?? seat) : seat))
      .map((seat) => ({ ...seat, confirmed: mayPlay(seat) && room-- > 0 }));
  });
}

export interface Change {
  id: string;
  /** Left out, they stay on or off the list. */
  onList?: boolean;
  inGoal: boolean;
  regular: boolean;
}

/** Whoever joins, or changes between two lists, goes to the end. */
export function withChanges(seating: Seating, changes: readonly Change[]): Seating {
  const { game } = seating;
  const seats = new Map(seating.seats.map((seat) => [seat.id, seat]));
  for (const { onList, ...change } of changes) {
    const seat = seats.get(change.id);
    const stays = !!seat && onList !== false && sideOnList(game, seat) === sideOnList(game, change);
    if (!stays) seats.delete(change.id);
    if (onList ?? seat) seats.set(change.id, { ...change, confirmed: stays && seat.confirmed });
  }
  return { ...seating, seats: [...seats.values()] };
}
