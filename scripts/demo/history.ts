import {
  addDays,
  asSeen,
  DAY,
  HOUR,
  inOrder,
  instantOf,
  localDate,
  MINUTE,
  weekdayOf,
} from "@pelada/core";
import { Dice, foundQuinta, QUINTA_FC } from "@pelada/core/testing";
import type { Backend, Phone, Quinta, QuintaOptions } from "@pelada/core/testing";
import fc from "fast-check";
import { profileOfPlayer } from "./cast";
import { playNight } from "./night";

export interface HistoryOptions extends Pick<QuintaOptions, "players" | "group"> {
  /** How many weekly games have been played. */
  weeks: number;
  /** The date of the next game, which is "the game" of the result. */
  nextDate: string;
  /** Runs two days before each past game, and gives what to do the morning after it. */
  eachWeek?: (group: Quinta, week: number) => Promise<(() => Promise<void>) | undefined>;
}

/** A made-up group that has played every week, through the same commands as a real one. */
export async function liveThrough(backend: Backend, options: HistoryOptions): Promise<Quinta> {
  const { weeks, nextDate, players } = options;
  const startOf = (week: number) =>
    instantOf(addDays(nextDate, 7 * (week - weeks)), QUINTA_FC.startTime, QUINTA_FC.zone);
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed: 7, numRuns: 1 });
  const dice = new Dice(() => numbers?.next().value as number);
  const group = await foundQuinta(backend, {
    players,
    group: { weekday: weekdayOf(nextDate), ...options.group },
    founded: startOf(0) - 4 * DAY,
    game: weeks,
    profile: profileOfPlayer,
  });
  const phone = await group.p(1).phone();
  for (const { id } of group.people)
    phone.tap("setRating", { membershipId: id, rating: dice.between(4, 10) / 2 });

  for (let week = 0; week < weeks; week++) {
    const sessionId = group.weekly(week);
    phone.tap("openGroup");
    await phone.sync();
    await group.at(startOf(week) - 2 * DAY);
    const afterwards = await options.eachWeek?.(group, week);
    for (const [index, { id }] of group.people.entries()) {
      const going = dice.chance(index < 12 ? 80 : 45);
      if (going || dice.chance(50)) phone.tap("answer", { sessionId, membershipId: id, going });
    }
    await phone.sync();

    await group.at(startOf(week) - 10 * MINUTE);
    await phone.sync();
    const expected = [
      ...inOrder(phone.rows, sessionId, "hired"),
      ...inOrder(phone.rows, sessionId, "confirmed"),
    ];
    for (const { membershipId, status } of expected) {
      if (status === "hired" || dice.chance(96))
        phone.tap("checkIn", { sessionId, membershipId, checkedIn: true });
    }
    await phone.sync();
    backend.clock.set(startOf(week));
    await playNight(group, phone, sessionId, dice);
    await keepBooks(group, phone, dice);
    await group.at(startOf(week) + 14 * HOUR);
    await afterwards?.();
  }
  return group;
}

async function keepBooks({ backend, groupId }: Quinta, phone: Phone, dice: Dice): Promise<void> {
  for (const charge of phone.rows.where("charges", { groupId, state: "open" })) {
    if (dice.chance(70)) phone.tap("markPaid", { charges: [asSeen(charge)] });
  }
  const date = localDate(backend.clock.now(), QUINTA_FC.zone);
  phone.tap("addExpense", {
    expenseId: backend.newId(),
    description: "Aluguel da quadra",
    amountCents: 18_000,
    date,
  });
  await phone.sync();
}
