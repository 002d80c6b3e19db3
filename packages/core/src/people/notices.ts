import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";

export const peopleNotices = kinds({
  group_offered: kind<OfGroup>({
    pt: ({ group }) => `Querem passar ${group} para você organizar.`,
    en: ({ group }) => `You have been offered ${group} to run.`,
  }),
  group_inherited: kind<OfGroup>({
    pt: ({ group }) => `Agora é você quem organiza ${group}.`,
    en: ({ group }) => `You now run ${group}.`,
  }),
});
