import type { Sight } from "../engine/query";
import type { Facts, OfGame } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import { stateOf } from "./rows";

type OfCall = Facts & { callId: string; cents: number };

/** Only the group's admins hold the call; to a keeper's phone it stands as it was told. */
function isOpen({ callId }: OfCall, { db, now }: Sight): boolean {
  const call = db.get("calls", callId);
  return !call || stateOf(call, now) === "open";
}

export const marketNotices = kinds({
  call_listed: kind<OfCall>({
    pt: ({ when, venue, amount }) => `Vaga no gol: ${when}, ${venue}, por ${amount}.`,
    en: ({ when, venue, amount }) => `A keeper is wanted: ${when}, ${venue}, for ${amount}.`,
  }),
  call_offered: kind<OfCall & OfGame>({
    repeats: 1,
    promptedBy: ({ callId }) => callId,
    pt: ({ when, amount }) => `Um goleiro se ofereceu para ${when}, por ${amount}.`,
    en: ({ when, amount }) => `A keeper has offered to play on ${when}, for ${amount}.`,
    urgent: {
      pt: ({ when, amount }) => `Um goleiro se ofereceu para ${when}, por ${amount}`,
      en: ({ when, amount }) => `A keeper has offered to play on ${when}, for ${amount}`,
      perDay: 3,
    },
    holds: isOpen,
  }),
  call_won: kind<Facts & { inviteId: string; cents: number }>({
    pt: ({ group, when, venue, amount }) =>
      `${group} aceitou sua oferta de ${amount}. A vaga é sua: ${when}, ${venue}.`,
    en: ({ group, when, venue, amount }) =>
      `${group} accepted your offer of ${amount}. The slot is yours: ${when}, ${venue}.`,
    urgent: {
      pt: ({ when, amount }) => `Oferta de ${amount} aceita: você joga em ${when}`,
      en: ({ when, amount }) => `Offer of ${amount} accepted: you play on ${when}`,
    },
    holds: ({ inviteId }, { db }) => db.get("invites", inviteId)?.booking === "accepted",
  }),
  offer_passed_over: kind<OfCall>({
    pt: ({ when, venue }) => `Sua oferta para ${when}, ${venue}, não foi escolhida.`,
    en: ({ when, venue }) => `Your offer for ${when}, ${venue}, was not chosen.`,
  }),
  offer_outdated: kind<OfCall>({
    pt: ({ when, venue }) => `O jogo de ${when}, ${venue}, mudou. Se ainda puder, ofereça de novo.`,
    en: ({ when, venue }) =>
      `The game of ${when}, ${venue}, has changed. Offer again if you still can.`,
  }),
});
