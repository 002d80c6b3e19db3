import type { Sight } from "../engine/query";
import type { OfGame, OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import type { PlainTerms } from "../notices/terms";
import { membershipIdOf } from "../people/rows";

type OfMoney = OfGroup & { cents: number; tab: "finance" };
type OfPerson = OfMoney & { membershipId: string };

/** For news of a debt. An e-mail gives all that is open as it leaves, and the way to pay it. */
const owing = {
  mail: {
    action: "pay",
    pt: ({ amount }: PlainTerms) => `Você tem ${amount} a pagar na pelada`,
    en: ({ amount }: PlainTerms) => `You have ${amount} to pay to your group`,
  },
  holds: ({ groupId }: OfMoney, { db, userId }: Sight) =>
    db
      .where("charges", { payerId: membershipIdOf(groupId, userId), owed: true })
      .some(({ state }) => state === "open"),
} as const;

export const moneyNotices = kinds({
  charge_claimed: kind<OfPerson>({
    pt: ({ person, amount, group }) =>
      `${person} avisou que pagou ${amount} em ${group}. Confira e confirme.`,
    en: ({ person, amount, group }) =>
      `${person} says they paid ${amount} in ${group}. Check and confirm.`,
  }),
  claim_confirmed: kind<OfMoney>({
    pt: ({ amount, group }) => `Seu pagamento de ${amount} em ${group} foi confirmado.`,
    en: ({ amount, group }) => `Your payment of ${amount} in ${group} was confirmed.`,
  }),
  claim_rejected: kind<OfMoney>({
    pt: ({ amount, group }) => `${group} não encontrou seu Pix de ${amount}. Confira no seu banco.`,
    en: ({ amount, group }) => `${group} did not find your Pix of ${amount}. Check with your bank.`,
  }),
  paid_twice: kind<OfPerson>({
    actorToo: true,
    pt: ({ person, amount, group }) =>
      `Uma cobrança de ${person} em ${group} foi paga duas vezes, e ${amount} virou crédito. Confira no Caixa.`,
    en: ({ person, amount, group }) =>
      `A charge of ${person} in ${group} was paid twice, and ${amount} became credit. Check it in Finance.`,
  }),
  marked_twice: kind<OfPerson>({
    actorToo: true,
    pt: ({ person, amount, group }) =>
      `Dois organizadores anotaram ${amount} em dinheiro de ${person} em ${group}. Diga no Caixa se foi um pagamento ou dois.`,
    en: ({ person, amount, group }) =>
      `Two admins recorded ${amount} in cash from ${person} in ${group}. Say in Finance whether it was one payment or two.`,
  }),
  paid_back_too_much: kind<OfPerson>({
    actorToo: true,
    pt: ({ person, amount, group }) =>
      `${person} recebeu de volta ${amount} a mais do que tinha de crédito em ${group}, e ficou devendo.`,
    en: ({ person, amount, group }) =>
      `${person} was paid back ${amount} more than their credit in ${group}, and now owes it.`,
  }),
  charge_added: kind<OfMoney>({
    pt: ({ amount, group }) => `Nova cobrança de ${amount} em ${group}.`,
    en: ({ amount, group }) => `A new charge of ${amount} in ${group}.`,
    ...owing,
  }),
  reminder_fee_due: kind<OfMoney>({
    pt: ({ amount, group }) => `Você tem ${amount} a pagar em ${group}.`,
    en: ({ amount, group }) => `You have ${amount} to pay in ${group}.`,
    reminder: { pt: "Mensalidade ou diária a pagar", en: "A monthly or daily fee to pay" },
    ...owing,
  }),
  old_debt_kept: kind<OfPerson & OfGame>({
    pt: ({ person, amount, group, when }) =>
      `O check-in de ${person} em ${group} (${when}) foi desfeito. A diária de ${amount} continua valendo: só você pode isentar.`,
    en: ({ person, amount, group, when }) =>
      `The check-in of ${person} in ${group} (${when}) was undone. The fee of ${amount} stands: only you can waive it.`,
  }),
  undo_came_late: kind<OfPerson & { markId: string }>({
    actorToo: true,
    pt: ({ person, amount, group }) =>
      `Um admin desfez o pagamento de ${amount} de ${person} em ${group}, mas isso só chegou depois de 12 horas. O pagamento continua valendo: só o organizador pode desfazer, no Caixa.`,
    en: ({ person, amount, group }) =>
      `A co-admin undid the payment of ${amount} from ${person} in ${group}, but that arrived after 12 hours. The payment stands: only the owner can undo it, in Finance.`,
  }),
});
