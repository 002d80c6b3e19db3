import { attendanceIdOf } from "../attendance/rows";
import { paymentIdOf } from "../money/rows";
import { asSeen } from "../money/seen";
import { entrantsView } from "../night/form";
import { roster } from "../people/access";
import type { CommandName, InputOf } from "../rulebook";
import { nextGame } from "../schedule/game";
import { addDays } from "../schedule/local-time";
import type { Session } from "../schedule/rows";
import type { Turn } from "./play";
import { nightPlay } from "./plays/night";

/** A tap as its screen makes it; an input of null is a button that is not there. */
export type Tap = [CommandName, object | null | undefined];

const idsOf = ({ groupId, id }: Session) => ({ groupId, sessionId: id });

/** What another admin may do to a game while it is being played out of their sight. */
export function meddling({ dice, newId }: Turn, game: Session): Tap {
  const ids = idsOf(game);
  const later = { date: addDays(game.date, dice.between(1, 3)) };
  const taps: Tap[] = [
    ["cancelGame", { ...ids, feeSeenCents: 100_000 }],
    ["changeGame", { ...ids, changes: later }],
    ["changeFollowing", { ...ids, changes: later }],
    ["takeBreak", { ...ids, from: game.date, to: later.date, feeSeenCents: 100_000 }],
    ["addGuest", { ...ids, guestId: newId(), name: "Zeca", checkedIn: true }],
    ["addNameOnlyMembers", { ...ids, people: [newcomer(newId())] }],
    ["endNight", ids],
  ];
  return dice.pick(taps) ?? ["endNight", ids];
}

const newcomer = (id: string) => ({ id, name: "Tadeu", keeper: false, unlessAdded: true });

/** One admin's whole night, tap by tap. `see` gives what their phone shows by then. */
export function* wholeNight(see: () => Turn, groupId: string): Generator<Tap> {
  const { db, dice, now, newId } = see();
  let game = nextGame(db, groupId, now);
  if (game && dice.chance(20)) {
    const id = newId();
    yield ["addGame", { groupId, id, date: game.date, startTime: dice.pick(["17:00", "22:30"]) }];
    game = db.get("sessions", id) ?? game;
  }
  if (!game) return;
  const ids = idsOf(game);
  const atTheGame = (): Turn => {
    const turn = see();
    const [group, me] = [db.get("groups", groupId), roster(db, groupId)[0]];
    const place = group && me && { group, me, person: me, game: db.get("sessions", ids.sessionId) };
    return { ...turn, place };
  };

  yield ["addNameOnlyMembers", { groupId, people: [newcomer(newId())] }];
  yield ["addGuest", { ...ids, guestId: newId(), name: "Zeca", checkedIn: true }];
  const awaited = () =>
    roster(db, groupId)
      .map(({ id }) => id)
      .filter((id) => !db.get("attendances", attendanceIdOf(ids.sessionId, id))?.checkedIn);
  const membershipIds = awaited();
  if (membershipIds.length > 0 && dice.chance(50)) {
    for (const checkedIn of [true, false])
      yield ["checkInMany", { ...ids, membershipIds, checkedIn }];
  }
  for (const membershipId of awaited()) {
    yield ["checkIn", { ...ids, membershipId, checkedIn: true }];
    if (dice.chance(15)) yield ["checkIn", { ...ids, membershipId, checkedIn: false }];
  }
  yield* takingCash(see(), ids);

  if (entrantsView(see(), ids.sessionId).length === 0) return;
  const match = ["startMatch", "recordGoal", "recordAssist", "recordGoal", "endMatch"] as const;
  const matches = Array.from({ length: dice.between(0, 2) }, () => match).flat();
  for (const name of ["confirmDraw", ...matches, "endNight"] as const) {
    yield [name, nightPlay.moves[name](atTheGame())];
  }
}

function* takingCash(
  { db, dice, newId }: Turn,
  { groupId, sessionId }: ReturnType<typeof idsOf>,
): Generator<Tap> {
  for (const charge of db.where("charges", { sessionId, owed: true })) {
    const charges = [asSeen(charge)];
    if (dice.chance(30)) {
      const markId = newId();
      yield ["markPaid", { groupId, markId, charges }];
      yield ["undoPayments", { groupId, paymentIds: [paymentIdOf(markId, 0)], own: true }];
    }
    if (dice.chance(70)) yield ["markPaid", { groupId, markId: newId(), charges }];
  }
}

/** Another admin at the same door marks the same person: that very cash, or a Pix. */
export function* takingItToo({ db, dice, newId }: Turn, [, input]: Tap): Generator<Tap> {
  const { groupId, charges: taken } = input as InputOf<"markPaid">;
  const { sessionId, membershipId } = taken[0] ?? {};
  if (!sessionId || !membershipId) return;
  yield ["checkIn", { groupId, sessionId, membershipId, checkedIn: true }];
  const charges = db.where("charges", { sessionId, membershipId, owed: true }).map(asSeen);
  const method = dice.pick(["cash", "cash", "pix"]);
  if (charges.length > 0) yield ["markPaid", { groupId, markId: newId(), method, charges }];
}
