import type { Facts, OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";

type OfMember = OfGroup & { membershipId: string };

interface KeyCleared {
  keyCleared?: boolean;
}

export const peopleNotices = kinds({
  group_offered: kind<OfGroup>({
    repeats: 3,
    pt: ({ group }) => `Querem passar ${group} para você organizar.`,
    en: ({ group }) => `You have been offered ${group} to run.`,
  }),
  group_inherited: kind<OfGroup & KeyCleared>({
    pt: ({ group }, { keyCleared }) =>
      `Agora é você quem organiza ${group}.${keyCleared ? " A chave Pix foi apagada: cadastre a sua em Editar grupo." : ""}`,
    en: ({ group }, { keyCleared }) =>
      `You now run ${group}.${keyCleared ? " Its Pix key was cleared: set yours in Edit group." : ""}`,
    actorToo: true,
  }),
  offer_accepted: kind<OfMember & KeyCleared>({
    pt: ({ person, group }, { keyCleared }) =>
      `${person} aceitou e agora organiza ${group}.${keyCleared ? " A chave Pix foi apagada." : ""}`,
    en: ({ person, group }, { keyCleared }) =>
      `${person} accepted, and now runs ${group}.${keyCleared ? " Its Pix key was cleared." : ""}`,
  }),
  offer_declined: kind<OfMember>({
    pt: ({ person, group }) => `${person} não vai assumir ${group}. Você continua organizando.`,
    en: ({ person, group }) => `${person} will not take over ${group}. You still run it.`,
  }),
  removed_from_group: kind<OfGroup>({
    pt: ({ group }) => `Um admin removeu você de ${group}.`,
    en: ({ group }) => `An admin removed you from ${group}.`,
  }),
  contact_changed: kind<Facts>({
    pt: () => "Um contato da sua conta foi trocado ou removido. Confira em Ajustes.",
    en: () => "A contact of your account was replaced or removed. Check it in Settings.",
    actorToo: true,
  }),
  payee_gone: kind<OfGroup>({
    pt: ({ group }) =>
      `Quem recebia o Pix de ${group} excluiu a conta, e a chave foi apagada. Cadastre outra em Editar grupo.`,
    en: ({ group }) =>
      `Whoever received the Pix of ${group} deleted their account, and the key was cleared. Set another in Edit group.`,
  }),
});
