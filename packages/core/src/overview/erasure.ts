import type { Context } from "../engine/context";
import { roster } from "../people/access";
import { handOver } from "../people/handover";
import { depart } from "../people/members";
import type { Group, Membership, User } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { stopPaying } from "./payee";

/** The longest-serving co-admin, else member. */
export function successorOf(members: readonly Membership[]): Membership | undefined {
  return members
    .filter(({ kind, role }) => kind === "member" && role !== "owner")
    .sort((a, b) => Number(isAdmin(b)) - Number(isAdmin(a)) || a.joinedAt - b.joinedAt)[0];
}

const BLANK = {
  name: "",
  nickname: "",
  position: null,
  city: null,
  state: null,
  lat: null,
  lng: null,
  isGoalkeeperFreelancer: false,
  chosenLanguage: null,
  proUntil: null,
} satisfies Partial<User>;

export function eraseAccount(ctx: Context, userId: string, contacts: string[] = []): void {
  const user = ctx.get("users", userId);
  const erased = { ...BLANK, deletedAt: ctx.now };
  if (!user) {
    // The blank row refuses a first profile that is still on its way from another device.
    ctx.insert("users", { ...erased, id: userId, language: "pt", createdAt: ctx.now });
  } else if (user.deletedAt === null) {
    for (const group of ctx.where("groups", { ownerId: userId })) passOn(ctx, group);
    for (const membership of ctx.where("memberships", { userId })) {
      stopPaying(ctx, membership, userId, contacts);
      depart(ctx, membership);
    }
    ctx.update("users", userId, erased);
  }
}

function passOn(ctx: Context, group: Group): void {
  ctx.update("groups", group.id, { pixKey: null, payeeName: null });
  const heir = successorOf(roster(ctx, group.id));
  if (heir?.userId) {
    handOver(ctx, group, heir.userId);
  } else {
    // Archiving first calls off its games, which tells any keeper who was booked.
    ctx.update("groups", group.id, { archived: true });
  }
}

export function deleteAbandonedGroups(ctx: Context, userId: string): void {
  for (const { id } of ctx.where("groups", { ownerId: userId })) ctx.remove("groups", id);
}
