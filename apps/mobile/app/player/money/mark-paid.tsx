import { centsOf, claimedView, formatMoney, METHODS, paymentIdOf } from "@pelada/core";
import type { Method, SeenCharge } from "@pelada/core";
import { t } from "i18next";
import { useState } from "react";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { newId } from "@/services/ids";

export interface Marked {
  groupId: string;
  paymentIds: string[];
  cents: number;
  method: Method;
}

type OnMarked = (marked: Marked) => void;

export const undoMark = ({ groupId, paymentIds }: Marked) =>
  act("undoPayments", { groupId, paymentIds, own: true });

export function offerUndo(marked: Marked): void {
  showToast({
    tone: "success",
    text: t("money.markedPaid", { amount: formatMoney(marked.cents) }),
    action: { label: t("common.undo"), onPress: () => undoMark(marked) },
  });
}

export function markPaid(groupId: string, charges: SeenCharge[], method: Method, then: OnMarked) {
  const markId = newId();
  if (!act("markPaid", { groupId, markId, method, charges })) return;
  const paymentIds = charges.map((_, line) => paymentIdOf(markId, line));
  then({ groupId, paymentIds, method, cents: centsOf(charges) });
}

type Doubt = { name: string; charges: SeenCharge[]; claimed: SeenCharge[]; then: OnMarked };

/** Records money. If its payer has said that they sent a Pix, `question` first asks which it was. */
export function useMarkPaid(groupId: string) {
  const [doubt, setDoubt] = useState<Doubt | null>(null);

  function mark(name: string, charges: SeenCharge[], method: Method, then: OnMarked = offerUndo) {
    const claimed = readView(claimedView, charges);
    if (claimed.length > 0) setDoubt({ name, charges, claimed, then });
    else markPaid(groupId, charges, method, then);
  }

  const question = doubt && (
    <WhichWasIt
      {...doubt}
      onAnswer={(charges, method) => {
        setDoubt(null);
        markPaid(groupId, charges, method, doubt.then);
      }}
      onClose={() => setDoubt(null)}
    />
  );
  return { mark, question };
}

type QuestionProps = Doubt & {
  onAnswer: (charges: SeenCharge[], method: Method) => void;
  onClose: () => void;
};

function WhichWasIt({ name, charges, claimed, onAnswer, onClose }: QuestionProps) {
  const amount = formatMoney(centsOf(claimed));
  return (
    <Sheet title={t("money.which.title")} onClose={onClose}>
      <Text>{t("money.which.text", { name, amount })}</Text>
      <Button
        variant="going"
        title={t("money.which.pix", { amount })}
        onPress={() => onAnswer(claimed, "pix")}
      />
      <Button
        variant="outline"
        title={t("money.which.cash", { amount: formatMoney(centsOf(charges)) })}
        onPress={() => onAnswer(charges, "cash")}
      />
      <Text variant="caption">{t("money.which.hint")}</Text>
    </Sheet>
  );
}

type MethodProps = { label?: string; value: Method; onChange: (method: Method) => void };

export function MethodChips(props: MethodProps) {
  const options = METHODS.map((value) => ({ value, label: t(`money.methods.${value}`) }));
  return <ChoiceChips wrap label={t("money.method")} options={options} {...props} />;
}
