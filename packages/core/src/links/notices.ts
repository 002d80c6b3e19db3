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
  name_denied: kind<OfGroup & { membershipId: string }>({
    pt: ({ person, group }) =>
      `Um admin de ${group} disse que “${person}” é outra pessoa. Confira se você está na lista.`,
    en: ({ person, group }) =>
      `An admin of ${group} said that “${person}” is someone else. Check that you are on the list.`,
  }),
});
