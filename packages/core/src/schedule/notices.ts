import type { Sight } from "../engine/query";
import { changedSince } from "../notices/facts";
import type { OfGame, OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import type { PlainTerms } from "../notices/terms";

/** The games that it touches which are so close, as they were or are, that it cannot wait. */
export type Near = { near: string[] };

type Words = Record<"pt" | "en", (terms: PlainTerms) => string>;

const isNear = ({ near }: Near) => near.length > 0;

/** For news that turns games off, or on again. */
function turning(to: "off" | "on", words: Words) {
  const from = to === "off" ? "on" : "off";
  return {
    urgent: {
      ...words,
      if: isNear,
      turns: ({ near }: Near) => near.map((id) => ({ of: `game ${id}`, from, to })),
    },
    holds: ({ near }: Near, { db }: Sight) =>
      near.some((id) => {
        const game = db.get("sessions", id);
        return !!game && (game.cancelledAt === null ? "on" : "off") === to;
      }),
  };
}

/** How an SMS or e-mail says that a game changed. */
export const changeWords: Words = {
  pt: ({ when, movedFrom, hasNewVenue }) =>
    movedFrom
      ? `O jogo de ${movedFrom} passou para ${when}${hasNewVenue ? ", em outro local" : ""}`
      : `Mudou o ${hasNewVenue ? "local do " : ""}jogo de ${when}`,
  en: ({ when, movedFrom, hasNewVenue }) =>
    movedFrom
      ? `The ${movedFrom} game moved to ${when}${hasNewVenue ? ", new venue" : ""}`
      : `The game of ${when} has ${hasNewVenue ? "a new venue" : "changed"}`,
};

const changing = {
  ...changeWords,
  if: isNear,
  turns: ({ sessionId }: OfGame) => [{ of: `details ${sessionId}`, from: "known", to: "changed" }],
};

function isStillChanged(facts: OfGame, { db }: Sight): boolean {
  const game = db.get("sessions", facts.sessionId);
  return !!game && (!facts.was || Object.keys(changedSince(facts, game)).length > 0);
}

export const scheduleNotices = kinds({
  game_cancelled: kind<OfGame & Near>({
    pt: ({ when }) => `O jogo de ${when} foi cancelado.`,
    en: ({ when }) => `The game of ${when} was cancelled.`,
    ...turning("off", {
      pt: ({ when }) => `O jogo de ${when} foi cancelado`,
      en: ({ when }) => `The game of ${when} was cancelled`,
    }),
  }),
  game_restored: kind<OfGame & Near>({
    pt: ({ when }) => `Vai ter jogo: o cancelamento de ${when} foi desfeito.`,
    en: ({ when }) => `The game of ${when} is back on.`,
    ...turning("on", {
      pt: ({ when }) => `Vai ter jogo ${when}: o cancelamento foi desfeito`,
      en: ({ when }) => `The game of ${when} is back on`,
    }),
  }),
  game_changed: kind<OfGame & Near>({
    pt: ({ when, venue, before }) => `O jogo mudou: ${when}, ${venue}.${before}`,
    en: ({ when, venue, before }) => `The game changed: ${when}, ${venue}.${before}`,
    urgent: changing,
    holds: (facts, sight) =>
      isStillChanged(facts, sight) &&
      sight.db.get("sessions", facts.sessionId)?.cancelledAt === null,
  }),
  game_added: kind<OfGame>({
    pt: ({ when, venue }) => `Jogo extra: ${when}, ${venue}.`,
    en: ({ when, venue }) => `Extra game: ${when}, ${venue}.`,
  }),
  extra_game_overlaps: kind<OfGame>({
    pt: ({ when }) => `O jogo extra de ${when} ficou cancelado: já havia outro nesse horário.`,
    en: ({ when }) => `The extra game of ${when} is cancelled: another was already at that time.`,
    actorToo: true,
  }),
  /** Names the first game that changed. */
  schedule_changed: kind<OfGame & Near>({
    pt: ({ when, venue, before }) => `A pelada mudou a partir de ${when}, ${venue}.${before}`,
    en: ({ when, venue, before }) => `The weekly game changed, from ${when}, ${venue}.${before}`,
    urgent: changing,
    holds: isStillChanged,
  }),
  /** Names its first game. */
  day_added: kind<OfGame>({
    pt: ({ when, venue }) => `Mais um dia de pelada, a partir de ${when}, ${venue}.`,
    en: ({ when, venue }) => `Another day to play, from ${when}, ${venue}.`,
  }),
  /** Names the first game that will not be played. */
  day_ended: kind<OfGame & Near>({
    pt: ({ when }) => `Um dia da pelada acabou: sem jogo ${when}, nem nas semanas seguintes.`,
    en: ({ when }) => `One of the weekly days has ended: no game ${when}, or in the weeks after.`,
    ...turning("off", {
      pt: ({ when }) => `Sem jogo ${when}, nem nas semanas seguintes`,
      en: ({ when }) => `No game ${when}, or in the weeks after`,
    }),
  }),
  break_taken: kind<OfGroup & Near & { from: string; to: string }>({
    pt: ({ from, to }) => `Pausa na pelada: sem jogo de ${from} a ${to}.`,
    en: ({ from, to }) => `A break: no games from ${from} to ${to}.`,
    ...turning("off", {
      pt: ({ from, to }) => `Pausa: sem jogo de ${from} a ${to}`,
      en: ({ from, to }) => `A break: no games from ${from} to ${to}`,
    }),
  }),
  /** One that 0.1.0 made has no dates. */
  break_ended: kind<OfGroup & Near & { from?: string; to?: string }>({
    pt: ({ from, to }, facts) =>
      `A pausa ${facts.to ? `de ${from} a ${to} ` : ""}acabou. Os jogos voltaram.`,
    en: ({ from, to }, facts) =>
      `The break ${facts.to ? `from ${from} to ${to} ` : ""}is over. Games are back.`,
    ...turning("on", {
      pt: ({ when }) => `A pausa acabou: vai ter jogo ${when}`,
      en: ({ when }) => `The break is over: the game of ${when} is on`,
    }),
  }),
  group_archived: kind<OfGroup & Near>({
    pt: ({ group }) => `${group} foi arquivado e os próximos jogos, cancelados.`,
    en: ({ group }) => `${group} was archived, and its coming games cancelled.`,
    ...turning("off", {
      pt: ({ when }) => `Grupo arquivado: sem jogo a partir de ${when}`,
      en: ({ when }) => `Group archived: no games from ${when} on`,
    }),
  }),
  group_reopened: kind<OfGroup & Near>({
    pt: ({ group }) => `${group} foi reaberto. Os jogos voltaram.`,
    en: ({ group }) => `${group} was reopened. Games are back.`,
    ...turning("on", {
      pt: ({ when }) => `Grupo reaberto: vai ter jogo ${when}`,
      en: ({ when }) => `Group reopened: the game of ${when} is on`,
    }),
  }),
  group_asleep: kind<OfGroup>({
    pt: ({ group }) => `Ninguém abriu ${group} por oito semanas. Reative para voltar a ter jogos.`,
    en: ({ group }) => `Nobody opened ${group} for eight weeks. Wake it to have games again.`,
  }),
});
