import { doorMoneyView, formatMoney, moneyText } from "@pelada/core";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { AccountSheet } from "./account-sheet";
import { useMarkPaid } from "./mark-paid";

type Props = { groupId: string; sessionId: string; membershipId: string };

/** Takes tonight's fee in one tap. With none to take, it opens the person's charges instead. */
export const DebtAction = memo(function DebtAction({ groupId, sessionId, membershipId }: Props) {
  const { t } = useTranslation();
  const { person, toCollect, paid, earlierCents, period } = useView(
    doorMoneyView,
    sessionId,
    membershipId,
  );
  // Held from the tap, since paying in the sheet changes which month the row is about.
  const [shown, show] = useState<string | null>(null);
  const { mark, question } = useMarkPaid(groupId);
  const name = nameOf(person);
  const debt = earlierCents > 0 && t("money.owes", { amount: formatMoney(earlierCents) });
  const tonight = toCollect
    ? t("money.door.collect", { amount: moneyText(toCollect.cents) })
    : paid && t("money.status.paid");
  const label = toCollect
    ? [t("money.door.paidInCash", { name, amount: formatMoney(toCollect.cents) }), debt]
    : [name, tonight, debt];

  return (
    <>
      {!!(tonight || debt) && (
        <Pressable
          role="button"
          aria-label={label.filter(Boolean).join(", ")}
          onPress={() => (toCollect ? mark(name, [toCollect], "cash") : show(period))}
          className={`mr-3 min-h-11 min-w-16 max-w-36 items-center justify-center rounded-xl border-[1.5px] px-2 active:opacity-70 ${
            toCollect ? "border-action bg-card" : "border-transparent"
          }`}
        >
          {!!tonight && (
            <Text variant="label" color={toCollect ? "action" : "going"} numberOfLines={1}>
              {tonight}
            </Text>
          )}
          {!!debt && (
            <Text variant="tiny" color="warn" numberOfLines={1}>
              {tonight ? t("money.door.earlier", { amount: moneyText(earlierCents) }) : debt}
            </Text>
          )}
        </Pressable>
      )}
      {shown !== null && (
        <AccountSheet {...{ groupId, membershipId }} period={shown} onClose={() => show(null)} />
      )}
      {question}
    </>
  );
});
