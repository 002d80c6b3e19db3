import type { Sight } from "../engine/query";
import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import type { PlainTerms } from "../notices/terms";
import { isClientGroup } from "../people/rows";
import { URGENT_WITHIN } from "../schedule/announce";
import { localDate } from "../schedule/local-time";
import { changeWords } from "../schedule/notices";
import { asOf, isLate, isUnpaid } from "./lifecycle";
import type { Booking, Invite } from "./rows";

type OfInvite = OfGroup & { inviteId: string; cents: number; weekly?: true };
type Moment = Pick<Sight, "db" | "now">;

export function aboutInvite({ groupId, id: inviteId, date, startTime }: Invite) {
  return { groupId, inviteId, date, startTime };
}

export function isBookedSoon({ inviteId }: { inviteId: string }, { db, now }: Moment): boolean {
  const invite = db.get("invites", inviteId);
  return !!invite && invite.acceptedAt !== null && invite.startsAt - now <= URGENT_WITHIN;
}

/** A game just after midnight counts as the evening's. */
function isOnTheDay({ inviteId }: OfInvite, { db, now }: Moment): boolean {
  const invite = db.get("invites", inviteId);
  return !!invite && (localDate(now, invite.zone) === invite.date || isLate(invite, now));
}

/** A client who asked from a keeper's page may never open the app. */
const isForClient = ({ inviteId }: OfInvite, { db }: Moment) => {
  const invite = db.get("invites", inviteId);
  return !!invite && isClientGroup({ id: invite.groupId, ownerId: invite.ownerId });
};

const stands =
  (booking: Booking) =>
  ({ inviteId }: OfInvite, { db, now }: Moment) => {
    const invite = db.get("invites", inviteId);
    return !!invite && asOf(invite, now).booking === booking;
  };

/** True even once the game is back on, since that does not bring the booking back. */
const bookingOff = {
  pt: ({ when }: PlainTerms) => `Cancelaram sua vaga no gol de ${when}`,
  en: ({ when }: PlainTerms) => `Your booking in goal for ${when} was cancelled`,
  if: isBookedSoon,
};

const keeperOut = {
  pt: ({ when }: PlainTerms) => `O goleiro desistiu do jogo de ${when}`,
  en: ({ when }: PlainTerms) => `The keeper pulled out of the game of ${when}`,
};

export const keeperNotices = kinds({
  keeper_invited: kind<OfInvite>({
    repeats: 3,
    pt: ({ group, when, venue, amount }, { weekly }) =>
      `${group} quer você no gol${weekly ? " toda semana, a partir de" : ":"} ${when}, ${venue}, por ${amount}.`,
    en: ({ group, when, venue, amount }, { weekly }) =>
      `${group} wants you in goal${weekly ? " every week, from" : ":"} ${when}, ${venue}, for ${amount}.`,
    urgent: {
      pt: ({ when, amount }) => `Você tem um convite para o gol em ${when}, por ${amount}`,
      en: ({ when, amount }) => `You are invited to play in goal on ${when}, for ${amount}`,
      perDay: 5,
    },
    holds: stands("sent"),
  }),
  keeper_accepted: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} aceitou e vai pro gol: ${when}.`,
    en: ({ keeper, when }) => `${keeper} will play in goal on ${when}.`,
    urgent: {
      pt: ({ when }) => `O goleiro aceitou o jogo de ${when}`,
      en: ({ when }) => `The keeper accepted the game of ${when}`,
      if: (facts, at) => isOnTheDay(facts, at) || isForClient(facts, at),
    },
    holds: stands("accepted"),
  }),
  keeper_countered: kind<OfInvite>({
    pt: ({ keeper, when, amount }) => `${keeper} topa o jogo de ${when} por ${amount}.`,
    en: ({ keeper, when, amount }) => `${keeper} will play on ${when} for ${amount}.`,
    urgent: {
      pt: ({ when, amount }) => `Um goleiro topa o jogo de ${when} por ${amount}`,
      en: ({ when, amount }) => `A keeper will play on ${when} for ${amount}`,
    },
    holds: stands("sent"),
  }),
  keeper_counter_accepted: kind<OfInvite>({
    pt: ({ group, when, amount }) => `${group} aceitou ${amount}. Você está no gol em ${when}.`,
    en: ({ group, when, amount }) => `${group} accepted ${amount}. You are in goal on ${when}.`,
    urgent: {
      pt: ({ when, amount }) => `Aceitaram ${amount}: você está no gol em ${when}`,
      en: ({ when, amount }) => `${amount} was accepted: you are in goal on ${when}`,
    },
    holds: stands("accepted"),
  }),
  keeper_declined: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} recusou o convite para ${when}.`,
    en: ({ keeper, when }) => `${keeper} declined the invite for ${when}.`,
    urgent: {
      pt: ({ when }) => `O goleiro não pode ir ao jogo de ${when}`,
      en: ({ when }) => `The keeper cannot make the game of ${when}`,
      if: isForClient,
    },
  }),
  keeper_unavailable: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} não está mais disponível para ${when}.`,
    en: ({ keeper, when }) => `${keeper} is no longer available for ${when}.`,
  }),
  keeper_invite_expired: kind<OfInvite>({
    pt: ({ keeper, when }) => `O convite de ${keeper} para ${when} expirou.`,
    en: ({ keeper, when }) => `${keeper}'s invite for ${when} has expired.`,
  }),
  keeper_slot_filled: kind<OfInvite>({
    pt: ({ group, when }) => `Outro goleiro ficou com a vaga de ${group} para ${when}.`,
    en: ({ group, when }) => `Another keeper took the slot at ${group} on ${when}.`,
  }),
  keeper_cancelled: kind<OfInvite>({
    repeats: 3,
    promptedBy: ({ inviteId }, { db }) =>
      db.get("invites", inviteId)?.acceptedAt ? inviteId : null,
    pt: ({ group, when }) => `${group} cancelou seu convite para ${when}.`,
    en: ({ group, when }) => `${group} cancelled your invite for ${when}.`,
    urgent: bookingOff,
  }),
  keeper_game_cancelled: kind<OfInvite>({
    pt: ({ group, when }) => `${group} cancelou o jogo de ${when}.`,
    en: ({ group, when }) => `${group} cancelled the game on ${when}.`,
    urgent: bookingOff,
  }),
  keeper_withdrew: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} desistiu do jogo de ${when}. Chame outro goleiro.`,
    en: ({ keeper, when }) => `${keeper} withdrew from the game on ${when}. Find another keeper.`,
    urgent: keeperOut,
    opensGame: true,
  }),
  keeper_game_changed: kind<OfInvite>({
    pt: ({ group, when, venue, before }) =>
      `O jogo de ${group} mudou: ${when}, ${venue}.${before} Você ainda vai?`,
    en: ({ group, when, venue, before }) =>
      `The game at ${group} has changed: ${when}, ${venue}.${before} Can you still play?`,
    urgent: { ...changeWords, if: isBookedSoon },
    holds: stands("accepted"),
  }),
  keeper_accepted_change: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} aceitou a mudança do jogo de ${when}.`,
    en: ({ keeper, when }) => `${keeper} accepted the change to the game on ${when}.`,
  }),
  keeper_refused_change: kind<OfInvite>({
    pt: ({ keeper, when }) =>
      `${keeper} recusou a mudança do jogo de ${when}. Chame outro goleiro.`,
    en: ({ keeper, when }) =>
      `${keeper} refused the change to the game on ${when}. Find another keeper.`,
    urgent: { ...keeperOut, if: isBookedSoon },
    opensGame: true,
  }),
  keeper_change_unanswered: kind<OfInvite>({
    pt: ({ keeper, when }) =>
      `${keeper} não aceitou a mudança a tempo. O convite de ${when} foi cancelado.`,
    en: ({ keeper, when }) =>
      `${keeper} did not accept the change in time. The booking for ${when} is cancelled.`,
  }),
  keeper_no_show: kind<OfInvite>({
    pt: ({ group, when }) =>
      `${group} informou que você faltou ao jogo de ${when}. Você tem 48 h para contestar.`,
    en: ({ group, when }) =>
      `${group} reported you as a no-show on ${when}. You have 48 h to contest it.`,
  }),
  keeper_contested: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} contestou a falta de ${when}.`,
    en: ({ keeper, when }) => `${keeper} contested the no-show on ${when}.`,
  }),
  keeper_no_show_upheld: kind<OfInvite>({
    pt: ({ group, when }) =>
      `${group} manteve a falta de ${when}. Ela aparece como contestada para os dois lados.`,
    en: ({ group, when }) =>
      `${group} stands by the no-show on ${when}. It shows as contested for both sides.`,
  }),
  keeper_payment_chased: kind<OfInvite>({
    pt: ({ keeper, amount }) => `${keeper} está cobrando ${amount}.`,
    en: ({ keeper, amount }) => `${keeper} is asking for ${amount}.`,
    urgent: {
      pt: ({ amount, when }) => `O goleiro de ${when} cobra ${amount}`,
      en: ({ amount, when }) => `The keeper of ${when} asks for ${amount}`,
      perDay: 2,
    },
    holds({ inviteId }, { db }) {
      const invite = db.get("invites", inviteId);
      return !!invite && isUnpaid(invite);
    },
  }),
  keeper_payment_claimed: kind<OfInvite>({
    repeats: 3,
    pt: ({ group, amount }) => `${group} diz que pagou ${amount}. Confira no seu banco.`,
    en: ({ group, amount }) => `${group} says it paid ${amount}. Check with your bank.`,
  }),
  keeper_payment_received: kind<OfInvite>({
    pt: ({ keeper, amount }) => `${keeper} recebeu ${amount}.`,
    en: ({ keeper, amount }) => `${keeper} received ${amount}.`,
  }),
  keeper_payment_disputed: kind<OfInvite>({
    pt: ({ keeper, amount }) => `${keeper} diz que não recebeu ${amount}.`,
    en: ({ keeper, amount }) => `${keeper} says ${amount} did not arrive.`,
  }),
  keeper_payment_waived: kind<OfInvite>({
    pt: ({ keeper, when }) => `${keeper} abriu mão do pagamento de ${when}.`,
    en: ({ keeper, when }) => `${keeper} waived the payment for ${when}.`,
  }),
  keeper_payment_overdue: kind<OfInvite>({
    pt: ({ amount, group, keeper }) =>
      `O pagamento de ${amount} de ${group} a ${keeper} está atrasado.`,
    en: ({ amount, group, keeper }) =>
      `The payment of ${amount} from ${group} to ${keeper} is overdue.`,
  }),
  keeper_refunded: kind<OfInvite>({
    pt: ({ group, amount }) => `${group} recebeu a devolução de ${amount}.`,
    en: ({ group, amount }) => `${group} received your refund of ${amount}.`,
  }),
  keeper_rated: kind<OfInvite>({
    pt: ({ group, when }) => `${group} avaliou seu jogo de ${when}.`,
    en: ({ group, when }) => `${group} rated your game on ${when}.`,
  }),
  keeper_replied: kind<OfInvite>({
    pt: ({ keeper }) => `${keeper} respondeu à sua avaliação.`,
    en: ({ keeper }) => `${keeper} replied to your rating.`,
  }),
});
