import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";

export const linkNotices = kinds({
  name_kept: kind<OfGroup & { membershipId: string }>({
    pt: ({ person, group }) =>
      `${person} entrou com uma conta em ${group} e ficou com o histórico do nome que usava pelo link.`,
    en: ({ person, group }) =>
      `${person} signed in to ${group}, and kept the history of the name that they used by link.`,
  }),
});
