import type { Sight } from "../engine/query";
import { DATE_WORDS } from "../input";
import type { OfGame } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import type { PlainTerms } from "../notices/terms";
import { membershipIdOf } from "../people/rows";
import { attendanceIdOf } from "./rows";

type OfSomeone = OfGame & { membershipId: string };
type OfShortage = OfGame & { coming: number; needed: number };

/** Of whoever the notice names, or else of its own person. */
function ownAttendance({ groupId, sessionId, membershipId }: OfGame, { db, userId }: Sight) {
  const id = attendanceIdOf(sessionId, membershipId ?? membershipIdOf(groupId, userId));
  return db.get("attendances", id);
}

const statusOf = (facts: OfGame, sight: Sight) => ownAttendance(facts, sight)?.status ?? "none";

function isAhead({ sessionId }: OfGame, sight: Sight): boolean {
  const game = sight.db.get("sessions", sessionId);
  return game?.cancelledAt === null && game.finishedAt === null && sight.now < game.startsAt;
}

const isUnanswered = (facts: OfGame, sight: Sight) =>
  isAhead(facts, sight) && statusOf(facts, sight) === "none";

/** For news that someone moved between the list and the waitlist. */
function moving(
  to: "confirmed" | "waitlist",
  words: Record<"pt" | "en", (terms: PlainTerms) => string>,
) {
  const from = to === "confirmed" ? "waitlist" : "confirmed";
  const turns = ({ sessionId, membershipId = "own" }: OfGame) => [
    { of: `place ${sessionId} ${membershipId}`, from, to },
  ];
  return {
    urgent: { ...words, turns },
    holds: (facts: OfGame, sight: Sight) =>
      sight.db.get("sessions", facts.sessionId)?.cancelledAt === null &&
      statusOf(facts, sight) === to,
  };
}

export const attendanceNotices = kinds({
  promoted: kind<OfGame>({
    pt: ({ group, when }) => `Abriu vaga! Você está confirmado: ${group}, ${when}.`,
    en: ({ group, when }) => `A place came free! You are confirmed for ${group}, ${when}.`,
    ...moving("confirmed", {
      pt: ({ when }) => `Você entrou na lista de ${when}`,
      en: ({ when }) => `You are in for ${when}`,
    }),
  }),
  demoted: kind<OfGame>({
    pt: ({ group, when }) =>
      `As vagas diminuíram: ${group}, ${when}. Você foi para o começo da espera.`,
    en: ({ group, when }) =>
      `${group} has fewer places on ${when}. You moved to the head of the waitlist.`,
    ...moving("waitlist", {
      pt: ({ when }) => `Você foi para a espera de ${when}`,
      en: ({ when }) => `You moved to the waitlist for ${when}`,
    }),
  }),
  guest_promoted: kind<OfSomeone>({
    pt: ({ person, group, when }) => `Abriu vaga para ${person}, seu convidado: ${group}, ${when}.`,
    en: ({ person, group, when }) =>
      `A place came free for ${person}, your guest at ${group}, ${when}.`,
    ...moving("confirmed", {
      pt: ({ when }) => `Seu convidado entrou na lista de ${when}`,
      en: ({ when }) => `Your guest is in for ${when}`,
    }),
  }),
  guest_demoted: kind<OfSomeone>({
    pt: ({ person, group, when }) =>
      `As vagas diminuíram: ${group}, ${when}. ${person}, seu convidado, foi para a espera.`,
    en: ({ person, group, when }) =>
      `${group} has fewer places on ${when}. ${person}, your guest, moved to the waitlist.`,
    ...moving("waitlist", {
      pt: ({ when }) => `Seu convidado foi para a espera de ${when}`,
      en: ({ when }) => `Your guest moved to the waitlist for ${when}`,
    }),
  }),
  swapped_out: kind<OfGame>({
    pt: ({ group, when }) => `Um admin passou você para a espera: ${group}, ${when}.`,
    en: ({ group, when }) => `An admin moved you to the waitlist of ${group}, ${when}.`,
    ...moving("waitlist", {
      pt: ({ when }) => `Você foi para a espera de ${when}`,
      en: ({ when }) => `You moved to the waitlist for ${when}`,
    }),
  }),
  guest_swapped_out: kind<OfSomeone>({
    pt: ({ person, group, when }) =>
      `Um admin passou ${person}, seu convidado, para a espera: ${group}, ${when}.`,
    en: ({ person, group, when }) =>
      `An admin moved ${person}, your guest, to the waitlist of ${group}, ${when}.`,
    ...moving("waitlist", {
      pt: ({ when }) => `Seu convidado foi para a espera de ${when}`,
      en: ({ when }) => `Your guest moved to the waitlist for ${when}`,
    }),
  }),
  late_drop_out: kind<OfSomeone>({
    repeats: 3,
    pt: ({ person, group, when }) =>
      `${person} desistiu e não tem ninguém na espera: ${group}, ${when}.`,
    en: ({ person, group, when }) =>
      `${person} dropped out of ${group}, ${when}, and nobody is waiting.`,
  }),
  reminder_list_open: kind<OfGame>({
    pt: ({ group, when }) => `A lista abriu: ${group}, ${when}. Você vai?`,
    en: ({ group, when }) => `The list for ${group} is open: ${when}. Are you in?`,
    mail: {
      action: "answer",
      pt: ({ when }) => `Abriu a lista de ${when}`,
      en: ({ when }) => `The list for ${when} is open`,
    },
    reminder: { pt: "Quando a lista abre", en: "When the list opens" },
    holds: isUnanswered,
  }),
  reminder_still_silent: kind<OfGame>({
    pt: ({ group, when }) => `Falta você responder: ${group}, ${when}. Você vai?`,
    en: ({ group, when }) => `You have not answered yet: ${group}, ${when}. Are you in?`,
    mail: {
      action: "answer",
      pt: ({ when }) => `Falta você responder se vai ${when}`,
      en: ({ when }) => `You have not answered for ${when}`,
    },
    reminder: {
      pt: "Na véspera ou perto do prazo, se eu não respondi",
      en: "A day before or near the deadline, if I have not answered",
    },
    holds: isUnanswered,
  }),
  reminder_fixed_place: kind<OfGame & { by?: { date: string; time: string } }>({
    pt: ({ group, when }, { by }) =>
      `Você está na lista: ${group}, ${when}. Se não for, avise${by ? ` até ${DATE_WORDS.pt.dateAndTime(by.date, by.time)}` : ""}.`,
    en: ({ group, when }, { by }) =>
      `You are in for ${group}, ${when}. If you cannot come, say so${by ? ` by ${DATE_WORDS.en.dateAndTime(by.date, by.time)}` : ""}.`,
    mail: {
      action: "answer",
      pt: ({ when }) => `Você está na lista de ${when}. Se não for, avise`,
      en: ({ when }) => `You are in for ${when}. If you cannot come, say so`,
    },
    reminder: { pt: "Quando entro na lista como mensalista", en: "When I am put in as a regular" },
    holds: (facts, sight) => isAhead(facts, sight) && !!ownAttendance(facts, sight)?.byDefault,
  }),
  reminder_nudge: kind<OfGame>({
    pt: ({ group, when }) => `A turma quer saber se você vai: ${group}, ${when}.`,
    en: ({ group, when }) => `${group} wants to know if you are in: ${when}.`,
    mail: {
      action: "answer",
      pt: ({ when }) => `A turma quer saber se você vai ${when}`,
      en: ({ when }) => `The group wants to know if you are in for ${when}`,
    },
    reminder: { pt: "Quando pedem minha resposta", en: "When I am asked for my answer" },
    holds: isUnanswered,
  }),
  reminder_game_soon: kind<OfGame>({
    pt: ({ group, when, venue }) => `Tem jogo daqui a pouco: ${group}, ${when}, em ${venue}.`,
    en: ({ group, when, venue }) => `You play soon: ${group}, ${when}, at ${venue}.`,
    mail: {
      action: "see",
      pt: ({ when }) => `Tem jogo daqui a pouco: ${when}`,
      en: ({ when }) => `You play soon: ${when}`,
    },
    reminder: { pt: "Três horas antes do jogo", en: "Three hours before the game" },
    holds: (facts, sight) => isAhead(facts, sight) && statusOf(facts, sight) !== "declined",
  }),
  reminder_few_players: kind<OfShortage>({
    pt: ({ group, when }, { coming, needed }) =>
      `Falta gente: ${group}, ${when}. Só ${coming} de ${needed} para fechar dois times.`,
    en: ({ group, when }, { coming, needed }) =>
      `${group} is short on ${when}: ${coming} of the ${needed} for two teams.`,
    mail: {
      action: "see",
      pt: ({ when }) => `Falta gente para ${when}`,
      en: ({ when }) => `Players are short for ${when}`,
    },
    reminder: { pt: "Quando falta jogador", en: "When players are short", adminsOnly: true },
    holds: isAhead,
  }),
  reminder_few_keepers: kind<OfShortage>({
    pt: ({ group, when }, { coming, needed }) =>
      `Falta goleiro: ${group}, ${when}. Tem ${coming} de ${needed}.`,
    en: ({ group, when }, { coming, needed }) =>
      `${group} is short of keepers on ${when}: ${coming} of ${needed}.`,
    mail: {
      action: "see",
      pt: ({ when }) => `Falta goleiro para ${when}`,
      en: ({ when }) => `Keepers are short for ${when}`,
    },
    reminder: { pt: "Quando falta goleiro", en: "When keepers are short", adminsOnly: true },
    holds: isAhead,
  }),
});
