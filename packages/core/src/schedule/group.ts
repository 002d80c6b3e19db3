import type { z } from "zod";
import { changesTo } from "../engine/changes";
import { command } from "../engine/command";
import { rowId } from "../engine/fields";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { groupCommand } from "../people/access";
import { notOvertaken } from "../people/edits";
import { foundGroup, houseFields } from "../people/group";
import { groupIdOf } from "../people/rows";
import type { Group } from "../people/rows";
import { saveSchedule } from "./break-days";
import { applyPlan, latestOfSeries } from "./following";
import { currentGames, daysClash, hasStarted, isLive, scheduleReads } from "./game";
import { addDays, instantOf, weekdayOf } from "./local-time";
import { patternFields, PLAIN_LIST, usualOf, weekliesOf } from "./pattern";
import type { Usual, Weekly } from "./pattern";
import type { Pattern, Session } from "./rows";
import { firstDate, startSeries } from "./series";
import { planSeries } from "./series-plan";
import type { SeriesChange, SeriesPlan } from "./series-plan";

/** A group with one of its weekly games, as its form and its two commands take them. */
export const groupFields = houseFields.extend(patternFields.shape);
export type GroupFields = z.infer<typeof groupFields>;

/** Only the name, weekday, time, venue and city have no default. */
export const GROUP_DEFAULTS = {
  gameType: "five",
  durationMin: 60,
  lat: null,
  lng: null,
  playersPerTeam: 5,
  capacity: null,
  monthlyFeeCents: null,
  dailyFeeCents: null,
  pixKey: null,
  payeeName: null,
  everyWeeks: 1,
  ...PLAIN_LIST,
  keepersPlayFree: false,
  guestsAllowed: false,
  guestsEach: 1,
  selfCheckIn: false,
  firstToTwo: false,
} satisfies Partial<GroupFields>;

/** The fields of the weekly game, and the rest. */
function split<Fields extends Partial<Pattern>>(fields: Fields) {
  const those = (ofPattern: boolean) =>
    Object.fromEntries(
      Object.entries(fields).filter(([name]) => name in patternFields.shape === ofPattern),
    );
  return {
    pattern: those(true) as Pick<Fields, keyof Pattern>,
    house: those(false) as Omit<Fields, keyof Pattern>,
  };
}

export const createGroup = command({
  ...foundGroup,
  input: foundGroup.input.extend(patternFields.shape),
  run(ctx, input) {
    const { pattern, house } = split(input);
    foundGroup.run(ctx, house);
    const group = ctx.need("groups", groupIdOf(ctx.userId, input.key));
    const { id } = group;
    ctx.insert("schedules", { id, breaks: [], openedAt: ctx.now, sleepsAt: null, asleep: false });
    saveSchedule(ctx, group, {});
    startSeries(
      ctx,
      { id, groupId: id, monthlyToo: true, pattern },
      firstDate(usualOf(group, pattern), group.createdAt),
    );
  },
});

export function changedFields<Fields extends object>(before: Fields, after: Fields) {
  const changed = Object.entries(after).filter(
    ([name, value]) => before[name as keyof Fields] !== value,
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}

/** The first game ahead goes to the nearest day with the new weekday that is still to come. */
function anchorFor(games: Session[], { series, usual: old }: Weekly, usual: Usual, now: number) {
  const isAhead = (date: string, { startTime, zone }: Usual) =>
    instantOf(date, startTime, zone) > now;
  const [first = { ordinal: series.nextOrdinal, date: series.nextDate }] = games
    .filter((game) => game.seriesId === series.id && !hasStarted(game, now))
    .flatMap(({ ordinal, weeklyDate: date }) => (ordinal !== null && date ? { ordinal, date } : []))
    .filter(({ date }) => isAhead(date, { ...old, startTime: "23:59" }))
    .sort((a, b) => a.ordinal - b.ordinal);
  const nearest = addDays(first.date, ((usual.weekday - weekdayOf(first.date) + 10) % 7) - 3);
  return { ...first, date: isAhead(nearest, usual) ? nearest : addDays(nearest, 7) };
}

interface GroupEdit {
  changes: Partial<GroupFields>;
  /** The weekly game that is edited with the group; by default its first. */
  seriesId?: string;
}

/** What saving the group like this does to its games. The zone and team size reach every series. */
export function planGroupEdit(db: Reader, group: Group, edit: GroupEdit, now: number): SeriesPlan {
  const { pattern: given, house } = split(edit.changes);
  const games = currentGames(db, group.id);
  const weeklies = weekliesOf(db, group.id);
  const edited = edit.seriesId ?? weeklies[0]?.series.id;
  const changes = weeklies.map((weekly): SeriesChange => {
    const { series } = weekly;
    const pattern = series.id === edited ? { ...series.pattern, ...given } : series.pattern;
    const usual = usualOf({ ...group, ...house }, pattern);
    const { weekday, everyWeeks, ...details } = changedFields(weekly.usual, usual);
    const { venueName, lat, lng } = usual;
    if (["venueName", "lat", "lng"].some((name) => name in details)) {
      Object.assign(details, { venueName, lat, lng });
    }
    const laidAnew = weekday !== undefined || everyWeeks !== undefined;
    const anchor = laidAnew ? anchorFor(games, weekly, usual, now) : undefined;
    const reaches = () => !!anchor || Object.keys(details).length > 0;
    return { series: { ...series, pattern }, details, anchor, reaches };
  });
  return planSeries(games, weeklies[0]?.schedule.breaks ?? [], changes, now);
}

const WHEREABOUTS = ["city", "state", "zone"];

/** Carries only the fields that its user changed, so a late edit undoes nobody else's. */
export const editGroup = groupCommand(
  { changes: changesTo(groupFields), seriesId: rowId.optional() },
  {
    kind: "request",
    rank: "owner",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { groupId, seriesId, changes }, { group }) {
      const { pattern, house } = split(changes);
      const ofGroup = { table: "groups", id: groupId, groupId, together: WHEREABOUTS } as const;
      const latest = notOvertaken(ctx, ofGroup, house);
      const ofSeries = latestOfSeries(ctx, groupId, seriesId ?? groupId, pattern);
      const plan = planGroupEdit(
        ctx,
        group,
        { seriesId, changes: { ...latest, ...ofSeries } },
        ctx.now,
      );
      saveSchedule(ctx, ctx.update("groups", groupId, latest), {});
      applyPlan(ctx, group.id, plan);
      const placed = plan.moves.flatMap(({ before, after }) => (isLive(before) ? after : []));
      if (daysClash(currentGames(ctx, groupId), placed)) refuse("games_overlap");
    },
  },
);
