import { z } from "zod";
import type { Context } from "../engine/context";
import { cents, newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { PAGES_ROOT, secretIdFrom, secretOf } from "../engine/secrets";
import { DAY } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { MAX_CHARGES } from "../money/seen";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand, ofGroup, personIn } from "../people/access";
import { whenErased } from "../people/erasure";
import { onRoster } from "../people/members";
import { isAdmin } from "../people/viewer";
import { linkNotices } from "./notices";
import { linkIdOf } from "./rows";
import type { PersonLink } from "./rows";

export const PERSON_PAGES = { answer: "/eu", pay: "/pix" };
const PAY_LINK_LASTS = 60 * DAY;

export const personPathOf = (kind: keyof typeof PERSON_PAGES, secretId: string) =>
  `${PAGES_ROOT}${PERSON_PAGES[kind]}/${secretOf(secretId)}`;

export const askedCharges = z
  .array(z.object({ chargeId: rowId, cents, payments: z.int().min(0) }))
  .min(1)
  .max(MAX_CHARGES);

const reads = ({ membershipId }: { membershipId: string }) => [
  byId("memberships", membershipId),
  query("personLinks", { membershipId }),
];

function endLinks(ctx: Context, membershipId: string, kind: PersonLink["kind"]): void {
  for (const link of ctx.where("personLinks", { membershipId })) {
    if (link.kind === kind) ctx.remove("personLinks", link.id);
  }
}

/** Whoever has it answers as this person, from any browser. Their earlier ones go on working. */
export const makeAnswerLink = groupCommand(
  { key: newRowId, membershipId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, key, membershipId }, { me }) {
      const person = onRoster(ctx, groupId, membershipId);
      if (person.kind !== "nameOnly") refuse("already_linked");
      endLinks(ctx, person.id, "lapsed");
      const id = linkIdOf(secretIdFrom(key));
      const link = { id, groupId, membershipId: person.id, asked: [], expiresAt: null };
      ctx.insert("personLinks", { ...link, kind: "answer", sentBy: me.id });
    },
  },
);

export function addPayLink(ctx: Context, link: Omit<PersonLink, "kind" | "expiresAt">): void {
  ctx.insert("personLinks", { ...link, kind: "pay", expiresAt: ctx.now + PAY_LINK_LASTS });
}

/** Each is new, so that charging again changes nothing under someone who is paying the last. */
export const makePayLink = groupCommand(
  { key: newRowId, membershipId: rowId, asked: askedCharges },
  {
    kind: "request",
    rank: "admin",
    whenArchived: true,
    reads,
    run(ctx, { groupId, key, membershipId, asked }, { me }) {
      const person = personIn(ctx, groupId, membershipId);
      if (person.name === null) refuse("person_left");
      const id = linkIdOf(secretIdFrom(key));
      addPayLink(ctx, { id, groupId, membershipId: person.id, asked, sentBy: me.id });
    },
  },
);

/** The browser that a link vouched for goes on answering, as any could, and sees no money. */
function stopVouching(ctx: Context, membershipId: string): void {
  if (ctx.get("heldNames", membershipId)?.how === "sent")
    ctx.update("heldNames", membershipId, { how: "picked" });
}

export const endPayLinks = groupCommand(
  { membershipId: rowId },
  {
    kind: "request",
    rank: "admin",
    whenArchived: true,
    reads,
    run(ctx, { groupId, membershipId }) {
      const { id } = personIn(ctx, groupId, membershipId);
      endLinks(ctx, id, "pay");
      const links = ctx.where("personLinks", { membershipId: id });
      if (!links.some(({ kind }) => kind === "answer")) stopVouching(ctx, id);
    },
  },
);

function free(ctx: Context, membershipId: string): void {
  ctx.remove("heldNames", membershipId);
  endLinks(ctx, membershipId, "answer");
  endLinks(ctx, membershipId, "lapsed");
}

/** No browser or personal link answers for them any more. Their answers stay. */
export const freeName = groupCommand(
  { membershipId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads: (input) => [...reads(input), byId("heldNames", input.membershipId)],
    run: (ctx, { groupId, membershipId }) =>
      free(ctx, ofGroup(ctx.get("memberships", membershipId), groupId).id),
  },
);

export const expirePayLinks = timer("personLinks", {
  dueAt: (link) => link.expiresAt,
  run: (ctx, link) => ctx.remove("personLinks", link.id),
});

/** An account answers for itself, and still has the payment links that its old name was sent. */
export const linksFollowAccount = whenSaved("memberships", (ctx, { id, linkedTo }, before) => {
  if (linkedTo === null || before?.linkedTo !== null) return;
  ctx.preload([byId("heldNames", id), query("personLinks", { membershipId: id })]);
  free(ctx, id);
  for (const link of ctx.where("personLinks", { membershipId: id })) {
    ctx.update("personLinks", link.id, { membershipId: linkedTo });
  }
});

/** Says whether its person is left with no personal link. */
function loseLink(ctx: Context, { groupId, membershipId, kind }: PersonLink): boolean {
  // The browser that it vouched for may be its sender's.
  stopVouching(ctx, membershipId);
  const hasAnother = ctx.where("personLinks", { membershipId }).some((link) => link.kind !== "pay");
  if (kind === "pay" || hasAnother || !ctx.get("memberships", membershipId)?.active) return false;
  const nothing = { sentBy: null, asked: [], expiresAt: null };
  ctx.append("personLinks", { groupId, membershipId, kind: "lapsed", ...nothing });
  return true;
}

/** However someone stops being an admin, the links that they sent are still in their chats. */
export const linksEndWithTheirSender = whenSaved("memberships", (ctx, person, before) => {
  if (!before || !isAdmin(before) || isAdmin(person)) return;
  const sent = [...ctx.where("personLinks", { sentBy: person.id })];
  if (sent.length === 0) return;
  ctx.preload(sent.flatMap((link) => [...reads(link), byId("heldNames", link.membershipId)]));
  for (const { id } of sent) ctx.remove("personLinks", id);
  const { groupId, id: membershipId } = person;
  const admins = adminsOf(ctx, groupId);
  if (admins.length === 0) return;
  const lapsed = sent.filter((link) => loseLink(ctx, link)).length;
  notify(ctx, admins, linkNotices.links_ended, { groupId, membershipId, lapsed, tab: "members" });
});

export function endPayLinksOf(ctx: Context, userId: string): void {
  for (const { id } of ctx.where("memberships", { userId })) endLinks(ctx, id, "pay");
}

export const erasePayLinks = whenErased(endPayLinksOf);
