import { z } from "zod";
import { changesTo } from "../engine/changes";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { cents, clockTime, isoDate, latitude, line, longitude } from "../engine/fields";
import { byId } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { isCanonicalPixKey, pixText, STATE_CODES } from "../input";
import { changesOf, editsRead, notOvertaken } from "../people/edits";
import { profileOf, roundCoordinate } from "../people/profile";
import { GAME_TYPES } from "../people/rows";
import type { GameType, User } from "../people/rows";
import { hoursOf, townOf } from "./availability";
import { NEW_KEEPER_RECORD, scoreOf } from "./records";
import type { City, KeeperProfile } from "./profile-rows";
import type { Invite } from "./rows";

export const LATE_CANCEL_PERCENTS = [0, 50, 100] as const;

const fitsInPix = (text: string) => pixText(text) !== "";

export const MAX_OTHER_CITIES = 7;

export const MAX_PRICE_CENTS = 1_000_000;

export const keeperProfileFields = z.object({
  priceCents: cents.max(MAX_PRICE_CENTS),
  city: line(60).refine(fitsInPix),
  state: z.enum(STATE_CODES),
  otherCities: z
    .array(z.object({ city: line(60), state: z.enum(STATE_CODES) }))
    .max(MAX_OTHER_CITIES)
    .default([]),
  pixKey: z.string().max(77).refine(isCanonicalPixKey),
  payeeName: line(60).refine(fitsInPix),
  slots: z
    .array(z.object({ weekday: z.int().min(0).max(6), from: clockTime, to: clockTime }))
    .max(42),
  blockedDates: z.array(isoDate).max(366),
  paused: z.boolean(),
  gapMin: z.int().min(0).max(240),
  lateCancelPercent: z.literal(LATE_CANCEL_PERCENTS),
  payBefore: z.boolean().default(false),
  bio: line(280, 0),
  yearsInGoal: z.int().min(0).max(70).nullable().default(null),
  heightCm: z.int().min(120).max(230).nullable().default(null),
  pitches: z.array(z.enum(GAME_TYPES)).max(GAME_TYPES.length).default([]),
  lat: latitude.overwrite(roundCoordinate).nullable(),
  lng: longitude.overwrite(roundCoordinate).nullable(),
  radiusKm: z.int().min(1).max(100),
});

export type KeeperProfileFields = z.output<typeof keeperProfileFields>;

export const KEEPER_DEFAULTS = {
  slots: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, from: "00:00", to: "00:00" })),
  otherCities: [] as City[],
  blockedDates: [] as string[],
  paused: false,
  gapMin: 30,
  lateCancelPercent: 0,
  payBefore: false,
  bio: "",
  yearsInGoal: null,
  heightCm: null,
  pitches: [] as GameType[],
  lat: null,
  lng: null,
  radiusKm: 15,
} satisfies Partial<KeeperProfileFields>;

export function newKeeperProfile(
  { id, name, nickname }: Pick<User, "id" | "name" | "nickname">,
  fields: KeeperProfileFields,
): KeeperProfile {
  const record = { ...NEW_KEEPER_RECORD, score: scoreOf(NEW_KEEPER_RECORD), playedUntil: 0 };
  return { id, name, nickname, pageKey: null, ...searchable(fields), ...record };
}

function searchable<Fields extends Pick<KeeperProfileFields, "city" | "state" | "slots">>(
  fields: Fields,
) {
  return { ...fields, town: townOf(fields), hours: hoursOf(fields.slots) };
}

const WHEREABOUTS = ["city", "state", "lat", "lng"];

const reads = (_: unknown, userId: string) => [
  byId("users", userId),
  byId("keeperProfiles", userId),
  editsRead("keeperProfiles", userId),
];

function edit(ctx: Context<string>, changes: Partial<KeeperProfileFields>): void {
  const { id } = ctx.update("users", profileOf(ctx).id, { isGoalkeeperFreelancer: true });
  const latest = notOvertaken(ctx, { table: "keeperProfiles", id, together: WHEREABOUTS }, changes);
  ctx.update("keeperProfiles", id, searchable({ ...ctx.need("keeperProfiles", id), ...latest }));
}

/** The whole profile, as it is first filled in. */
export const saveKeeperProfile = command({
  kind: "request",
  input: keeperProfileFields,
  reads,
  run(ctx, fields) {
    const user = ctx.update("users", profileOf(ctx).id, { isGoalkeeperFreelancer: true });
    if (ctx.get("keeperProfiles", user.id)) edit(ctx, fields);
    else ctx.insert("keeperProfiles", newKeeperProfile(user, fields));
  },
});

const profileChanges = changesTo(keeperProfileFields);

/** Only what is typed is checked, since a profile that began with a call has no Pix key yet. */
export const keeperProfileChanges = (shown: KeeperProfile, typed: Partial<KeeperProfileFields>) =>
  profileChanges.parse(changesOf(shown, { ...shown, ...profileChanges.parse(typed) }, WHEREABOUTS));

export const editKeeperProfile = command({
  kind: "request",
  input: z.object({ changes: profileChanges }),
  reads,
  run: (ctx, { changes }) => edit(ctx, changes),
});

export const pixOf = (
  { pixKey, payeeName, city }: KeeperProfile,
  changed = false,
): Invite["pix"] => (pixKey ? { key: pixKey, name: payeeName, city, changed } : null);

const unsettled = (ctx: Context, keeperId: string) =>
  ctx.where("invites", { keeperId, closed: false });

export const keeperFollowsUser = whenSaved("users", (ctx, user, before) => {
  if (!before || user.deletedAt !== null || !ctx.get("keeperProfiles", user.id)) return;
  const { name, nickname } = user;
  const retired = before.isGoalkeeperFreelancer && !user.isGoalkeeperFreelancer;
  ctx.update("keeperProfiles", user.id, { name, nickname, ...(retired && { paused: true }) });
  if (name === before.name) return;
  for (const { id } of unsettled(ctx, user.id)) ctx.update("invites", id, { keeperName: name });
});

export const cardsFollowPixKey = whenSaved("keeperProfiles", (ctx, keeper, before) => {
  if (!before || (keeper.pixKey === before.pixKey && keeper.payeeName === before.payeeName)) return;
  for (const { id, pix, acceptedAt } of unsettled(ctx, keeper.id)) {
    if (acceptedAt === null) continue;
    const changed = !!pix && (pix.changed || pix.key !== keeper.pixKey);
    ctx.update("invites", id, { pix: pixOf(keeper, changed) });
  }
});
