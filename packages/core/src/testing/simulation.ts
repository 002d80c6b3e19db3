import { DAY, HOUR, MINUTE } from "../engine/time";
import type { CommandName } from "../rulebook";
import { currentGames, nextGame } from "../schedule/game";
import type { Op } from "../sync/protocol";
import type { Backend } from "./backend";
import { meddling, takingItToo, wholeNight } from "./offline-night";
import type { Tap } from "./offline-night";
import type { Phone } from "./phone";
import type { Dice, Play, Turn } from "./play";
import { attendancePlay } from "./plays/attendance";
import { chatPlay } from "./plays/chat";
import { keepersPlay } from "./plays/keepers";
import { linksPlay } from "./plays/links";
import { listsPlay } from "./plays/lists";
import { marketPlay } from "./plays/market";
import { moneyPlay } from "./plays/money";
import { nightPlay } from "./plays/night";
import { noticesPlay } from "./plays/notices";
import { peoplePlay } from "./plays/people";
import { schedulePlay } from "./plays/schedule";
import { foundQuinta } from "./quinta";

export const PLAYS = {
  people: peoplePlay,
  schedule: schedulePlay,
  attendance: attendancePlay,
  lists: listsPlay,
  money: moneyPlay,
  links: linksPlay,
  keepers: keepersPlay,
  market: marketPlay,
  match: nightPlay,
  chat: chatPlay,
  notices: noticesPlay,
} as Record<
  string,
  Omit<Play, "moves"> & { moves: Record<string, (turn: Turn) => object | null | undefined> }
>;

export interface Simulation {
  /** The topic that most moves come from. */
  focus: string;
  turns: number;
  dice: Dice;
  afterTurn?: () => void;
  /** Hears of each op that a phone queues, as the phone shows things just after it. */
  onTap?: (phone: Phone, op: Op) => void;
}

/**
 * Several phones send random commands over a bad line: they stay offline, lose answers and repeat
 * requests, while time passes and the sweep runs. One admin plays a whole night out of reach.
 * In the end all sync, and are returned.
 */
export async function simulate(backend: Backend, simulation: Simulation) {
  for (const play of Object.values(PLAYS)) play.forget?.();
  const { focus, turns, dice, afterTurn, onTap } = simulation;
  const fc = await foundQuinta(backend, { players: 7, group: { playersPerTeam: 3, capacity: 4 } });
  await fc.at(dice.pick(["11/05 09:00", "13/05 15:00", "13/05 19:40"]));
  const others = (await PLAYS[focus]?.setUp?.(fc)) ?? [];
  // The owner has two phones.
  const cast = [fc.p(1), ...fc.people, await fc.stranger("Visitor"), ...others];
  let phones: Phone[] = [];
  for (const person of cast) phones.push(await person.phone());
  const busiest = [...phones.slice(0, 3), ...phones.slice(phones.length - others.length)];

  function tap(phone: Phone, [name, input]: Tap): void {
    if (!input) return;
    const refusal = phone.tap(name, input);
    if (refusal?.code === "invalid") throw new Error(`The move for ${name} is not a valid input`);
    const op = phone.outbox.at(-1);
    if (!refusal && op) onTap?.(phone, op);
  }

  /** One admin plays a night with no signal, while another, who has one, changes things. */
  async function playOffline(phone: Phone, other: Phone): Promise<void> {
    const see = (who = phone) => turnOf(backend, who, dice, fc.inviteCode);
    await phone.sync();
    const game = nextGame(phone.rows, fc.groupId, backend.clock.now());
    for (const each of wholeNight(see, fc.groupId)) {
      tap(phone, each);
      if (each[0] === "markPaid" && dice.chance(50)) {
        await other.sync();
        for (const too of takingItToo(see(other), each)) tap(other, too);
        await other.sync();
      }
      if (!game || !dice.chance(8)) continue;
      await fc.at(backend.clock.now() + MINUTE);
      tap(await other.sync(), meddling(see(other), game));
      await other.sync();
      afterTurn?.();
    }
    await fc.at(backend.clock.now() + pause(dice));
  }

  const nightAt = dice.between(0, turns);
  for (let count = 0; count < turns; count++) {
    const [first, , second] = phones;
    if (count === nightAt && first && second) {
      await (dice.chance(50) ? playOffline(first, second) : playOffline(second, first));
    }
    const phone = dice.pick(
      dice.chance(60) ? busiest.filter((each) => phones.includes(each)) : phones,
    );
    if (!phone) continue;
    if (dice.chance(50)) await phone.sync();
    for (const each of move(turnOf(backend, phone, dice, fc.inviteCode), focus)) tap(phone, each);
    await useTheLine(backend, phone, dice);
    if (dice.chance(15)) await fc.at(backend.clock.now() + pause(dice));
    if (dice.between(1, 4 * turns) === 1) {
      await backend.service.eraseAccount(phone.userId);
      phones = phones.filter(({ userId }) => userId !== phone.userId);
    }
    afterTurn?.();
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  return phones;
}

const pause = (dice: Dice) => dice.pick([MINUTE, 5 * MINUTE, 20 * MINUTE, HOUR, 3 * HOUR, DAY]);

/** One tap, and now and then the Undo that its screen offers. */
function move(turn: Turn, focus: string): Tap[] {
  const topic = turn.dice.chance(65) ? PLAYS[focus] : turn.dice.pick(Object.values(PLAYS));
  const moves = Object.entries(topic?.moves ?? {}).flatMap(([name, choose]) => {
    const input = choose(turn);
    return input ? [{ name: name as CommandName, input }] : [];
  });
  const chosen = turn.dice.pick(moves);
  if (!chosen) return [];
  const { name, input } = chosen;
  const isUndone = "checkedIn" in input && name.startsWith("checkIn") && turn.dice.chance(20);
  const undo: Tap[] = isUndone ? [[name, { ...input, checkedIn: !input.checkedIn }]] : [];
  return [[name, input], ...undo];
}

async function useTheLine(backend: Backend, phone: Phone, dice: Dice): Promise<void> {
  const luck = dice.pick([
    "offline",
    "offline",
    "lost answer",
    "repeat",
    "one page",
    "good",
    "good",
  ]);
  if (luck === "lost answer" || luck === "repeat") await phone.send();
  if (luck === "one page" || luck === "repeat") phone.receive(await phone.send());
  if (luck === "good") await phone.sync();
  const failed = dice.pick(phone.failed);
  if (failed && dice.chance(20)) phone.retry(failed.id, backend.newId());
  else if (failed) phone.discard(failed.id);
}

function turnOf(backend: Backend, { rows: db, userId }: Phone, dice: Dice, link: string): Turn {
  const now = backend.clock.now();
  const turn = { db, userId, now, dice, newId: () => backend.newId(), inviteCode: link };
  const me = dice.pick(db.where("memberships", { userId }));
  const group = me && db.get("groups", me.groupId);
  if (!me || !group) return turn;
  const games = currentGames(db, group.id);
  const game = dice.chance(80) ? (nextGame(db, group.id, now) ?? undefined) : dice.pick(games);
  const person = dice.pick(db.where("memberships", { groupId: group.id })) ?? me;
  return { ...turn, place: { group, me, game, person } };
}
