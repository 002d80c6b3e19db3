import type { Language } from "@pelada/core";

/** Fixed words only, so that nobody can make the server send a text of their own. */
const TEMPLATES = {
  promoted: { pt: "Abriu vaga e você está confirmado", en: "A place came free and you are in" },
  list: { pt: "Mudou um lugar seu na lista", en: "A place of yours on the list changed" },
  cancelled: { pt: "Seu jogo foi cancelado", en: "Your game was cancelled" },
  changed: { pt: "Seu jogo mudou", en: "Your game has changed" },
  invite: { pt: "Você tem um convite para o gol", en: "You are invited to play in goal" },
  withdrawal: { pt: "O goleiro desistiu do jogo", en: "The keeper pulled out of your game" },
  other: { pt: "Há novidade sobre o seu jogo", en: "There is news about your game" },
};

const TEMPLATE_OF: Partial<Record<string, keyof typeof TEMPLATES>> = {
  promoted: "promoted",
  demoted: "list",
  guest_promoted: "list",
  guest_demoted: "list",
  game_cancelled: "cancelled",
  break_taken: "cancelled",
  group_archived: "cancelled",
  game_changed: "changed",
  schedule_changed: "changed",
  keeper_invited: "invite",
  keeper_cancelled: "cancelled",
  keeper_game_cancelled: "cancelled",
  keeper_game_changed: "changed",
  keeper_withdrew: "withdrawal",
  keeper_refused_change: "withdrawal",
};

export const isInvite = (kind: string) => TEMPLATE_OF[kind] === "invite";

export function noticeMessage(kind: string, language: Language, link: string) {
  const subject = `Pelada: ${TEMPLATES[TEMPLATE_OF[kind] ?? "other"][language]}`;
  return { subject, text: `${subject}. ${link}` };
}
