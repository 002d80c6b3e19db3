import { formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { askToConfirm } from "@/component/dialog";
import { act, discardOps, useOps } from "@/data/ops";

/** Asks again about each cancellation that reached the server dearer than it was shown. */
export function RisenFees({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const ops = useOps("cancelGame", "takeBreak");

  return ops.map(({ id, input, refusal }) => {
    if (input.groupId !== groupId || refusal?.code !== "fee_has_risen") return null;
    const feeSeenCents = refusal.figures?.cents ?? 0;
    const text = t("schedule.cancel.fee", { amount: formatMoney(feeSeenCents) });
    const title = t("schedule.cancel.feeRose");
    const decide = async () => {
      const confirm = t("schedule.cancel.anyway");
      const cancel = t("schedule.cancel.keep");
      const sure = await askToConfirm({ title, text, confirm, cancel, danger: true });
      discardOps([id]);
      if (!sure) return;
      if ("sessionId" in input) act("cancelGame", { ...input, feeSeenCents });
      else act("takeBreak", { ...input, feeSeenCents });
    };
    const action = { label: t("schedule.cancel.decide"), onPress: () => void decide() };
    return <Banner key={id} tone="error" title={title} text={text} action={action} />;
  });
}
