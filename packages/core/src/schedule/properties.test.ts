import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, it } from "vitest";
import { DAY, HOUR, WEEK } from "../engine/time";
import { quinta, when } from "../testing";
import { keepOpening } from "../testing/keep-opening";
import { schedulePlay } from "../testing/plays/schedule";
import { currentGames } from "./game";
import { addDays, localDate, weekdayOf } from "./local-time";

// Lisbon and New York change their clocks at night, Santiago at midnight, Lord Howe by half an hour.
const zone = fc.constantFrom(
  "America/Sao_Paulo",
  "America/Rio_Branco",
  "America/Noronha",
  "Europe/Lisbon",
  "America/New_York",
  "America/Santiago",
  "Australia/Lord_Howe",
);
const startTime = fc.constantFrom("00:00", "01:30", "02:30", "10:00", "20:00", "23:30");
const weekday = fc.constantFrom(0, 0, 1, 2, 3, 4, 5, 6);
const days = fc.integer({ min: -8, max: 12 });
const some = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const details = {
  startTime,
  durationMin: fc.constantFrom(60, 720),
  venueName: fc.constantFrom("Arena Lapa", "Pompeia"),
};

const edit = fc.record({
  command: fc.constantFrom(
    ...["cancelGame", "restoreGame", "changeGame", "changeFollowing", "changeFollowing"],
    ...["addGame", "takeBreak", "endBreak", "editGroup"],
  ),
  game: fc.nat(9),
  shift: fc.option(days, { nil: undefined, freq: 3 }),
  details: some(details),
  group: some({ ...details, weekday, zone }),
  hoursLater: fc.constantFrom(0, 1, 30, 24 * 7, 24 * 23),
});

function inputOf(club, { command, game: nth, shift, details, group }) {
  const games = currentGames(club.db, club.groupId);
  const game = games[nth % games.length];
  const date = addDays(game.date, shift ?? 0);
  return {
    ...{ sessionId: game.id, id: club.backend.newId(), date, ...details },
    ...{ from: date, to: addDays(date, 3 * nth) },
    changes: command === "editGroup" ? group : { ...details, ...(shift && { date }) },
  };
}

const factsOf = ({ date, startsAt, endsAt, venueName, capacity, dailyFeeCents }) =>
  [date, startsAt, endsAt, venueName, capacity, dailyFeeCents].join();

it("has no duplicate, no missing week and no changed past game, whatever the edits", async () => {
  const accepted = new Set();
  const property = fc.asyncProperty(
    fc.record({ zone, startTime, weekday }),
    fc.constantFrom("20/02 09:00", "25/08 23:45", "05/10 09:00"),
    fc.array(edit, { minLength: 6, maxLength: 16 }),
    async (group, founded, edits) => {
      const club = await quinta({ players: 1, group, founded: when(founded) });
      const { db, groupId, backend } = club;
      const past = new Map();
      const relaid = new Set();
      for (const step of edits) {
        const now = backend.clock.now() + step.hoursLater * HOUR;
        await keepOpening(club, now);
        const before = db.where("sessions", {});
        for (const game of before) {
          if (game.endsAt <= now && !past.has(game.id)) past.set(game.id, factsOf(game));
        }
        if (!(await club.p(1).try(step.command, inputOf(club, step)))) accepted.add(step.command);

        schedulePlay.check(db, now);
        for (const [id, facts] of past) expect(factsOf(db.get("sessions", id))).toBe(facts);

        // The weeks run on unbroken, but at the one game from which an edit laid them anew.
        const { nextDate, pattern } = db.get("series", groupId);
        const weekly = db
          .where("sessions", {})
          .filter(({ ordinal }) => ordinal !== null)
          .sort((a, b) => a.ordinal - b.ordinal);
        const was = new Map(before.map(({ id, weeklyDate }) => [id, weeklyDate]));
        relaid.add(
          weekly.find(({ id, weeklyDate }) => was.get(id) !== weeklyDate && was.has(id))?.id,
        );
        weekly.forEach(({ id, ordinal, weeklyDate }, index) => {
          expect(ordinal).toBe(index);
          const previous = weekly[index - 1]?.weeklyDate;
          if (previous && relaid.has(id)) expect(weeklyDate > previous).toBe(true);
          else if (previous) expect(weeklyDate).toBe(addDays(previous, 7));
        });
        expect(nextDate).toBe(addDays(weekly.at(-1).weeklyDate, 7));
        expect(nextDate >= localDate(now + 8 * WEEK - DAY, db.get("groups", groupId).zone)).toBe(
          true,
        );
        expect(weekdayOf(nextDate)).toBe(pattern.weekday);

        for (const game of currentGames(db, groupId)) {
          const start = DateTime.fromMillis(game.startsAt, { zone: game.zone });
          // An hour that the clocks skip is played just after the change.
          const skipped = start.offset > start.minus({ hours: 1 }).offset;
          expect(start.toISODate()).toBe(game.date);
          if (!skipped) expect(start.toFormat("HH:mm")).toBe(game.startTime);
        }
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 40 });
  expect(accepted.size).toBe(8);
});
