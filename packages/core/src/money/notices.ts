import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";

type OfMoney = OfGroup & { cents: number; tab: "finance" };

export const moneyNotices = kinds({
  charge_claimed: kind<OfMoney & { membershipId: string }>({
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
});
