import type { OfGame } from "../notices/facts";
import { kind, kinds } from "../notices/kind";

export const nightNotices = kinds({
  night_stands: kind<OfGame>({
    pt: ({ when }) => `O jogo de ${when} estava cancelado, mas foi jogado. Ele vale.`,
    en: ({ when }) => `The game of ${when} was cancelled, but it was played. It stands.`,
    actorToo: true,
  }),
  night_stands_on_its_date: kind<OfGame>({
    pt: ({ when }) =>
      `O jogo de ${when} tinha mudado de data, mas foi jogado. Ele vale, e a nova data segue na agenda: cancele se não for ter jogo.`,
    en: ({ when }) =>
      `The game of ${when} had been moved, but it was played. It stands, and the new date is still on the schedule: cancel it if nobody will play.`,
    actorToo: true,
  }),
  goals_alike: kind<OfGame>({
    pt: ({ when }) =>
      `Dois celulares podem ter marcado o mesmo gol no jogo de ${when}. Confira no placar ou no resumo da pelada.`,
    en: ({ when }) =>
      `Two phones may have recorded the same goal in the game of ${when}. Check it on the scoreboard or in the game's summary.`,
    actorToo: true,
    once: true,
  }),
  matches_clash: kind<OfGame>({
    pt: ({ when }) =>
      `Dois celulares marcaram partidas com times diferentes no jogo de ${when}. Diga qual valeu, no placar ou no resumo da pelada.`,
    en: ({ when }) =>
      `Two phones recorded matches with different teams in the game of ${when}. Say which was played, on the scoreboard or in the game's summary.`,
    actorToo: true,
    once: true,
  }),
});
