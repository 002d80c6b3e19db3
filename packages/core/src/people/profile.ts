import { z } from "zod";
import { changesTo } from "../engine/changes";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { latitude, line, longitude } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { whenSaved } from "../engine/topic";
import { STATE_CODES } from "../input";
import { LANGUAGES } from "../input/language";
import { changesOf, editsRead, notOvertaken } from "./edits";
import { POSITIONS } from "./rows";
import type { Membership, User } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    no_profile: true;
  }
}

/** About a kilometre: a neighbourhood, never a home. */
export const roundCoordinate = (degrees: number) => Math.round(degrees * 100) / 100 + 0;

export const profileFields = z.object({
  name: line(60),
  nickname: line(24, 0),
  position: z.enum(POSITIONS),
  city: line(60).nullable(),
  state: z.enum(STATE_CODES).nullable(),
  lat: latitude.overwrite(roundCoordinate).nullable(),
  lng: longitude.overwrite(roundCoordinate).nullable(),
  isGoalkeeperFreelancer: z.boolean(),
  language: z.enum(LANGUAGES),
  chosenLanguage: z
    .enum([...LANGUAGES, "device"])
    .nullable()
    .optional(),
});

const WHEREABOUTS = ["city", "state", "lat", "lng"];

const reads = (_: unknown, userId: string) => [byId("users", userId), editsRead("users", userId)];

function edit(ctx: Context<string>, changes: Partial<User>): void {
  const { id } = profileOf(ctx);
  const edited = { table: "users", id, together: WHEREABOUTS } as const;
  ctx.update("users", id, notOvertaken(ctx, edited, changes));
}

export const profileChanges = <Fields extends object>(shown: object, typed: Fields) =>
  changesOf(shown, typed, WHEREABOUTS);

/** The whole profile, as it is first filled in. */
export const saveProfile = command({
  kind: "record",
  input: profileFields,
  reads,
  run(ctx, fields) {
    const id = ctx.userId;
    if (ctx.get("users", id)) edit(ctx, fields);
    else
      ctx.insert("users", {
        id,
        chosenLanguage: null,
        ...fields,
        proUntil: null,
        createdAt: ctx.now,
        deletedAt: null,
      });
  },
});

/** Carries only the fields that its user changed, so one device undoes nothing of another's. */
export const editProfile = command({
  kind: "request",
  input: z.object({ changes: changesTo(profileFields) }),
  reads,
  run: (ctx, { changes }) => edit(ctx, changes),
});

export function profileOf(ctx: Context<string>): User {
  const user = ctx.get("users", ctx.userId);
  return user && user.deletedAt === null ? user : refuse("no_profile");
}

/** The part of a profile that a group sees, which its memberships carry. */
export function publicFace(user: User): Pick<Membership, "name" | "nickname" | "position"> {
  const { name, nickname, position, deletedAt } = user;
  return { name: deletedAt === null ? name : null, nickname, position };
}

export const membershipsFollowProfile = whenSaved("users", (ctx, user, before) => {
  if (!before) return;
  for (const { id } of ctx.where("memberships", { userId: user.id })) {
    ctx.update("memberships", id, publicFace(user));
  }
  for (const { id } of ctx.where("memberships", { keeperId: user.id })) {
    ctx.update("memberships", id, { ...publicFace(user), position: user.position && "GK" });
  }
});
