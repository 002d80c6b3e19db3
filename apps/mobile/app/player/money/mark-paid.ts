import { centsOf, formatMoney, paymentIdOf } from "@pelada/core";
import type { InputOf } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";

/** Records the money, and offers to take a wrong tap back. */
export function markPaid(groupId: string, charges: InputOf<"markPaid">["charges"]): void {
  if (!act("markPaid", { groupId, charges })) return;
  const amount = formatMoney(centsOf(charges));
  const paymentIds = charges.map(({ chargeId, round }) => paymentIdOf(chargeId, round));
  showToast({
    tone: "success",
    text: t("money.markedPaid", { amount }),
    action: {
      label: t("common.undo"),
      onPress: () => act("undoPayments", { groupId, paymentIds, own: true }),
    },
  });
}
