import { answer } from "../attendance/answer";
import { seeGame } from "../attendance/seen";
import { byId, query } from "../engine/query";
import type { ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { Language } from "../input/language";
import { keeperDebtView } from "../keepers/debt";
import { keeperNotices } from "../keepers/notices";
import type { GivenAnswer } from "../links/answering";
import { takesAnswers } from "../links/doors";
import { errand } from "../links/errand";
import { standingOf } from "../links/game-page";
import { asAsked, openChargesOf } from "../links/pay-page";
import { addPayLink } from "../links/person-links";
import { linkIdOf } from "../links/rows";
import type { Notice } from "../notices/rows";
import { membershipIdOf } from "../people/rows";
import { groupView } from "../people/views";
import { wordingView } from "./inbox";

/** What one SMS or e-mail told someone. Its link stands for this much of their account. */
export interface Sent {
  userId: string;
  noticeIds: readonly string[];
}

function noticesOf(db: ServerReader, { userId, noticeIds }: Sent): Notice[] {
  db.preload(noticeIds.map((id) => byId("notices", id)));
  return noticeIds.flatMap((id) => db.get("notices", id) ?? []).filter((n) => n.userId === userId);
}

/** The games that the notices are about, for as long as their person is in the group. */
function gamesOf(db: ServerReader, now: number, sent: Sent) {
  const { userId } = sent;
  const ids = noticesOf(db, sent).flatMap(({ details }) =>
    details.inviteId ? [] : (details.sessionId ?? []),
  );
  db.preload(ids.flatMap((id) => [byId("sessions", id), query("attendances", { sessionId: id })]));
  return [...new Set(ids)].flatMap((id) => {
    const game = db.get("sessions", id);
    const place = game && groupView({ db, userId, now }, game.groupId);
    return game && place?.me.active ? { ...place, game } : [];
  });
}

/** What keepers asked for, for as long as its person is an admin. */
function debtsOf(db: ServerReader, now: number, sent: Sent) {
  const ids = noticesOf(db, sent).flatMap(({ kind, details }) =>
    kind === keeperNotices.keeper_payment_chased.name ? (details.inviteId ?? []) : [],
  );
  return ids.flatMap((id) => keeperDebtView({ db, userId: sent.userId, now }, id) ?? []);
}

/** All that a message's link shows: its notices in full, and how their games and debts stand now. */
export function noticePageView(db: ServerReader, now: number, sent: Sent, language: Language) {
  const { userId } = sent;
  const notices = noticesOf(db, sent).map((notice) => ({
    id: notice.id,
    ...wordingView({ db, userId, now }, notice, language),
  }));
  const games = gamesOf(db, now, sent).map(({ group, game, me }) => ({
    id: game.id,
    revision: game.revision,
    date: game.date,
    startTime: game.startTime,
    zone: game.zone,
    venueName: game.venueName,
    cancelled: game.cancelledAt !== null || group.archived,
    cancelReason: game.cancelReason,
    opensAt: now < game.opensAt ? game.opensAt : null,
    takesAnswers: takesAnswers({ group, game }, now),
    standing: standingOf(db, now, game, { me, actor: userId }),
  }));
  return { notices, games, debts: debtsOf(db, now, sent) };
}

export type NoticePage = ReturnType<typeof noticePageView>;

/** "Vou" or "Não vou" from a message's page. Null for a game that the message was not about. */
export function noticeAnswerErrand(
  db: ServerReader,
  now: number,
  sent: Sent,
  { sessionId, going, revision, sawPromotion }: GivenAnswer & { sessionId: string },
) {
  const about = gamesOf(db, now, sent).find(({ game }) => game.id === sessionId);
  if (!about) return null;
  const [groupId, membershipId] = [about.group.id, about.me.id];
  const promotedIds = sawPromotion ? [membershipId] : [];
  return errand(
    groupId,
    sent.userId,
    (ctx) => {
      const [group, game] = [ctx.need("groups", groupId), ctx.need("sessions", sessionId)];
      if (game.cancelledAt !== null) refuse("game_cancelled");
      if (!takesAnswers({ group, game }, ctx.now)) refuse("list_closed");
      answer.run(ctx, { groupId, sessionId, membershipId, going, revision });
    },
    (ctx) => seeGame.run(ctx, { groupId, sessionId, revision, promotedIds }),
  );
}

/** Makes the payment link of an e-mail, for all that is open. `secretId` must be random. */
export const ownPayLinkErrand = (groupId: string, userId: string, secretId: string) =>
  errand(groupId, userId, (ctx) => {
    const membershipId = membershipIdOf(groupId, userId);
    const asked = openChargesOf(ctx, membershipId).map(asAsked);
    addPayLink(ctx, { id: linkIdOf(secretId), groupId, membershipId, asked, sentBy: null });
  });

/** For an e-mail that did not leave. */
export const unsentPayLinkErrand = (groupId: string, userId: string, secretId: string) =>
  errand(groupId, userId, (ctx) => ctx.remove("personLinks", linkIdOf(secretId)));
