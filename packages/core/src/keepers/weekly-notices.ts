import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import { isBookedSoon } from "./notices";

type OfWeekly = OfGroup & { inviteId: string; weeklyId: string };
type OfPrice = OfWeekly & { cents: number };

export const weeklyNotices = kinds({
  keeper_week_missed: kind<OfWeekly>({
    pt: ({ keeper, group, when }) =>
      `${keeper} fica de fora de ${group} em ${when}: o horário ou a vaga não está livre.`,
    en: ({ keeper, group, when }) =>
      `${keeper} misses ${group} on ${when}: the time or the slot is not free.`,
    actorToo: true,
    once: true,
  }),
  keeper_week_back: kind<OfWeekly>({
    pt: ({ group, when }) => `O jogo de ${group} de ${when} voltou, com você no gol.`,
    en: ({ group, when }) => `The game at ${group} on ${when} is back on, with you in goal.`,
    urgent: {
      pt: ({ when }) => `O jogo de ${when} voltou, com você no gol`,
      en: ({ when }) => `The game of ${when} is back on, with you in goal`,
      if: isBookedSoon,
    },
  }),
  keeper_price_proposed: kind<OfPrice>({
    repeats: 1,
    pt: ({ keeper, group, amount }) =>
      `Proposta de novo preço para ${keeper}, fixo de ${group}: ${amount} por jogo.`,
    en: ({ keeper, group, amount }) =>
      `A new price is proposed for ${keeper}, the regular keeper at ${group}: ${amount} a game.`,
    holds: ({ weeklyId, cents }, { db }) =>
      db.get("weeklyBookings", weeklyId)?.proposal?.cents === cents,
  }),
  keeper_price_agreed: kind<OfPrice>({
    pt: ({ keeper, group, amount }) =>
      `Combinado: ${keeper} passa a ${amount} por jogo em ${group}.`,
    en: ({ keeper, group, amount }) => `Agreed: ${keeper} now gets ${amount} a game at ${group}.`,
  }),
  keeper_price_refused: kind<OfPrice>({
    pt: ({ keeper, group, amount }) =>
      `A proposta de ${amount} foi recusada. ${keeper} segue em ${group} pelo mesmo preço.`,
    en: ({ keeper, group, amount }) =>
      `${amount} was turned down. ${keeper} stays at ${group} for the same price.`,
  }),
  keeper_weekly_ended: kind<OfWeekly & { callsOff?: boolean }>({
    pt: ({ keeper, group }) => `${keeper} não é mais o goleiro fixo de ${group}.`,
    en: ({ keeper, group }) => `${keeper} is no longer the regular keeper at ${group}.`,
    urgent: {
      pt: ({ when }) => `Acabou o goleiro fixo, a partir de ${when}`,
      en: ({ when }) => `The weekly booking in goal ends from ${when}`,
      if: ({ callsOff }) => callsOff === true,
    },
  }),
});
