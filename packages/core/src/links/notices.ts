import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";

export const linkNotices = kinds({
  name_kept: kind<OfGroup & { membershipId: string }>({
    pt: ({ person, group }) =>
      `${person} entrou com uma conta em ${group} e ficou com o histórico do nome que usava pelo link.`,
    en: ({ person, group }) =>
      `${person} signed in to ${group}, and kept the history of the name that they used by link.`,
  }),
  name_taken_over: kind<OfGroup & { membershipId: string }>({
    repeats: 1,
    pt: ({ person, group }) =>
      `${person} entrou em ${group} e diz ser um dos nomes sem conta. Confirme em Membros.`,
    en: ({ person, group }) =>
      `${person} joined ${group}, and says that one of the names with no account is theirs. Confirm it in Members.`,
  }),
  links_ended: kind<OfGroup & { membershipId: string; lapsed: number }>({
    actorToo: true,
    pt: ({ person, group }, { lapsed }) =>
      `${person} não é mais admin de ${group}, e os links pessoais e de cobrança que enviou pararam de funcionar.${lapsed ? " Veja em Membros quem precisa de outro." : ""}`,
    en: ({ person, group }, { lapsed }) =>
      `${person} is no longer an admin of ${group}, and the personal and payment links that they sent have ended.${lapsed ? " Members shows who needs another." : ""}`,
  }),
  name_denied: kind<OfGroup & { membershipId: string }>({
    pt: ({ person, group }) =>
      `Um admin de ${group} disse que “${person}” é outra pessoa. Confira se você está na lista.`,
    en: ({ person, group }) =>
      `An admin of ${group} said that “${person}” is someone else. Check that you are on the list.`,
  }),
});
