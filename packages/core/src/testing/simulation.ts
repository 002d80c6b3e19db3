import { DAY, HOUR, MINUTE } from "../engine/time";
import type { CommandName } from "../rulebook";
import { currentGames, nextGame } from "../schedule/game";
import type { Backend } from "./backend";
import type { Phone } from "./phone";
import type { Dice, Play, Turn } from "./play";
import { attendancePlay } from "./plays/attendance";
import { chatPlay } from "./plays/chat";
import { keepersPlay } from "./plays/keepers";
import { listsPlay } from "./plays/lists";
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
  keepers: keepersPlay,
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
}

/**
 * Several phones send random commands over a bad line: they stay offline, lose answers and repeat
 * requests, while time passes and the sweep runs. In the end all sync, and are returned.
 */
export async function simulate(backend: Backend, { focus, turns, dice, afterTurn }: Simulation) {
  const fc = await foundQuinta(backend, { players: 7, group: { playersPerTeam: 3, capacity: 4 } });
  await fc.at(dice.pick(["11/05 09:00", "13/05 15:00", "13/05 19:40"]));
  const others = (await PLAYS[focus]?.setUp?.(fc)) ?? [];
  // The owner has two phones.
  const cast = [fc.p(1), ...fc.people, await fc.stranger("Visitor"), ...others];
  let phones: Phone[] = [];
  for (const person of cast) phones.push(await person.phone());
  const busiest = [...phones.slice(0, 3), ...phones.slice(phones.length - others.length)];

  for (let count = 0; count < turns; count++) {
    const phone = dice.pick(
      dice.chance(60) ? busiest.filter((each) => phones.includes(each)) : phones,
    );
    if (!phone) continue;
    if (dice.chance(50)) await phone.sync();
    move(phone, turnOf(backend, phone, dice, fc.inviteCode), focus);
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

function move(phone: Phone, turn: Turn, focus: string): void {
  const topic = turn.dice.chance(65) ? PLAYS[focus] : turn.dice.pick(Object.values(PLAYS));
  const moves = Object.entries(topic?.moves ?? {}).flatMap(([name, choose]) => {
    const input = choose(turn);
    return input ? [{ name: name as CommandName, input }] : [];
  });
  const chosen = turn.dice.pick(moves);
  if (chosen && phone.tap(chosen.name, chosen.input)?.code === "invalid") {
    throw new Error(`The move for ${chosen.name} is not a valid input`);
  }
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
