import type { GameChanges } from "../../schedule/details";
import { currentGames, isLive, overlapping } from "../../schedule/game";
import { GROUP_DEFAULTS } from "../../schedule/group";
import { addDays, instantOf, localDate, weekdayOf } from "../../schedule/local-time";
import { patternFields, weekliesOf } from "../../schedule/pattern";
import { PLACE_RULES } from "../../schedule/rows";
import type { schedule } from "../../schedule/topic";
import { must } from "../play";
import type { Play, Turn } from "../play";

const ofGroup = ({ place }: Turn) => place && { groupId: place.group.id };

const ofGame = ({ place }: Turn) =>
  place?.game && { groupId: place.group.id, sessionId: place.game.id };

const someDay = ({ place, dice, now }: Turn, within: number) =>
  addDays(localDate(now, place?.group.zone ?? "UTC"), dice.between(0, within));

function changeOf(turn: Turn) {
  const { dice } = turn;
  const game = ofGame(turn);
  const changes: GameChanges = dice.pick([
    { date: someDay(turn, 6) },
    { startTime: dice.pick(["19:00", "21:00", "23:30"]) },
    { durationMin: dice.pick([60, 120]) },
    { venueName: dice.pick(["Quadra Pompeia", "Arena Lapa"]) },
    { capacity: dice.between(2, 6) },
  ]);
  return game && { ...game, changes };
}

/** A change makes a new row, so the slow arithmetic of zones is done once for each. */
const onTime = new WeakSet<object>();

export const schedulePlay: Play<typeof schedule> = {
  moves: {
    createGroup: ({ dice, newId }) =>
      dice.chance(20)
        ? {
            ...GROUP_DEFAULTS,
            key: newId(),
            name: "Racha",
            weekday: dice.between(0, 6),
            startTime: "19:30",
            venueName: "Campinho",
            city: "Manaus",
            state: "AM",
            zone: "America/Manaus",
          }
        : null,
    editGroup: ({ place, dice }) =>
      place && {
        groupId: place.group.id,
        changes: dice.pick([
          { capacity: dice.between(2, 6) },
          { venueName: dice.pick(["Quadra Pompeia", "Arena Lapa"]) },
          { weekday: dice.between(0, 6) },
          { startTime: dice.pick(["19:00", "20:00", "23:30"]) },
          { dailyFeeCents: dice.pick([null, 1000, 1250]) },
          { placeRule: dice.pick(PLACE_RULES), deadlineOn: dice.pick([null, -720]) },
          {
            placeRule: "monthlyIn" as const,
            keeperPlaces: dice.between(0, 2),
            capacity: dice.between(2, 6),
          },
          { opensOn: dice.pick([null, -3780, -9000]), everyWeeks: dice.pick([1, 1, 2]) },
          { keepersPlayFree: dice.chance(50) },
          { guestsAllowed: dice.chance(70), selfCheckIn: dice.chance(70) },
          { pixKey: dice.pick([null, "caixa@example.com"]) },
        ]),
      },
    addDay: ({ place, dice, newId }) =>
      place && dice.chance(40)
        ? {
            groupId: place.group.id,
            id: newId(),
            monthlyToo: dice.chance(50),
            pattern: patternFields.parse({
              ...GROUP_DEFAULTS,
              weekday: dice.between(0, 6),
              everyWeeks: dice.pick([1, 2]),
              startTime: "09:00",
              venueName: "Campinho",
              capacity: dice.between(2, 4),
              dailyFeeCents: 1500,
              placeRule: dice.pick(PLACE_RULES),
              keeperPlaces: dice.between(0, 2),
            }),
          }
        : null,
    endDay({ db, place, dice }) {
      const day = place && dice.chance(40) && dice.pick(weekliesOf(db, place.group.id));
      return day ? { groupId: day.series.groupId, seriesId: day.series.id } : null;
    },
    cancelGame: (turn) => {
      const game = turn.dice.chance(50) ? ofGame(turn) : null;
      return game && { ...game, reason: "Chuva", feeSeenCents: turn.dice.pick([0, 100_000]) };
    },
    restoreGame: ({ db, place }) => {
      const game = place && currentGames(db, place.group.id).find((each) => !isLive(each));
      return game && { groupId: game.groupId, sessionId: game.id };
    },
    changeGame: changeOf,
    changeFollowing: changeOf,
    addGame: (turn) =>
      turn.place && {
        groupId: turn.place.group.id,
        id: turn.newId(),
        date: someDay(turn, 70),
        startTime: turn.dice.pick(["10:00", "20:30"]),
      },
    takeBreak: (turn) => {
      const from = someDay(turn, 40);
      const group = ofGroup(turn);
      return group && { ...group, from, to: addDays(from, turn.dice.between(0, 20)) };
    },
    endBreak: ({ db, place, dice }) => {
      const taken = place && dice.pick(db.get("schedules", place.group.id)?.breaks ?? []);
      return taken && { groupId: place.group.id, date: taken.to };
    },
    openGroup: ofGroup,
    wakeGroup: ofGroup,
  },
  check(db) {
    for (const { id, groupId, nextOrdinal, nextDate, pattern } of db.where("series", {})) {
      const games = db.where("sessions", { groupId });
      const weekly = games.filter(({ seriesId, ordinal }) => seriesId === id && ordinal !== null);
      must(weekly.length === nextOrdinal, "each week has its one game");
      must(weekdayOf(nextDate) === pattern.weekday, "the series goes on, on the group's weekday");
      const unplayed = games.filter(({ hasResult }) => !hasResult);
      for (const game of currentGames(db, groupId)) {
        must(
          !isLive(game) || game.hasResult || !overlapping(game, unplayed),
          "the games that are yet to be played never overlap",
        );
        must(isLive(game) === (game.cancelCause === null), "a cancelled game has a cause");
        if (onTime.has(game)) continue;
        must(
          game.startsAt === instantOf(game.date, game.startTime, game.zone),
          "a game starts when it says",
        );
        onTime.add(game);
      }
    }
  },
};
