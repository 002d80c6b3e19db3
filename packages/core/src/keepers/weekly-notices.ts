import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import { isBookedSoon } from "./notices";

type OfWeekly = OfGroup & { inviteId: string; weeklyId: string };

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
