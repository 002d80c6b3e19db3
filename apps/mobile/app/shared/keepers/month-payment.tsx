import { formatMoney, weeklyDetail } from "@pelada/core";
import type { Invite, KeeperMonth } from "@pelada/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { PixCard } from "@/component/pix-card";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth, monthTitle } from "@/locales/dates";

const TONES = {
  open: "pending",
  claimed: "action",
  disputed: "danger",
  overdue: "danger",
} as const;

type Step = KeeperMonth["steps"][number];

/** One Pix for a month of a weekly booking. */
export function MonthPayment({ month, children }: { month: KeeperMonth; children?: ReactNode }) {
  const { t } = useTranslation();
  const { state, cents, dates, due, pix, steps } = month;

  function questionFor({ step }: Step) {
    if (step === "disputeKeeperPayment") {
      return {
        title: t("invite.warn.disputeTitle"),
        text: t("invite.warn.disputeKeeperPayment"),
        danger: true,
      };
    }
    if (step !== "confirmKeeperPayment" || state === "claimed") return null;
    return {
      title: t("invite.warn.unclaimedTitle"),
      text: t("bookings.weekly.allMonth", { amount: formatMoney(cents) }),
    };
  }

  async function take(input: Step) {
    const question = questionFor(input);
    const answers = { confirm: t(`keepers.action.${input.step}`), cancel: t("common.back") };
    if (question && !(await askToConfirm({ ...question, ...answers }))) return;
    if (act("settleKeeperMonth", input) && input.step === "chaseKeeperPayment")
      showToast({ text: t("bookings.weekly.chased"), tone: "success" });
  }

  const leads = ({ step }: Step) =>
    step === "claimKeeperPayment" || (step === "confirmKeeperPayment" && state === "claimed");
  return (
    <PixCard
      cents={cents}
      description={monthTitle(month.month)}
      payee={state === "claimed" ? null : pix}
      folded={state === "open" && !due}
      state={{
        text: t(state === "overdue" ? "keepers.state.overdue" : `invite.payment.${state}`),
        tone: TONES[state],
      }}
    >
      <Text variant="caption">
        {t("bookings.weekly.monthOf", { dates: dates.map(dayAndMonth).join(", ") })}
      </Text>
      {pix?.changed && state !== "claimed" && (
        <Text variant="label" color="warn">
          {t("invite.keyChanged")}
        </Text>
      )}
      {steps.map((input) => (
        <Button
          key={input.step}
          variant={leads(input) ? "going" : "outline"}
          title={t(`keepers.action.${input.step}`)}
          onPress={() => void take(input)}
        />
      ))}
      {children}
      <Text variant="caption">{t("invite.noGuarantee")}</Text>
    </PixCard>
  );
}

export function MonthOfInvite({ invite, children }: { invite: Invite; children: ReactNode }) {
  const month = useView(weeklyDetail, invite.weeklyId ?? "")?.months.find((each) =>
    invite.date.startsWith(each.month),
  );
  return month && <MonthPayment month={month}>{children}</MonthPayment>;
}
