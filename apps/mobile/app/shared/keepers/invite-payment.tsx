import { formatMoney } from "@pelada/core";
import type { InviteAction, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { PixCard } from "@/component/pix-card";
import { Text } from "@/component/text";
import { dayAndMonth } from "@/locales/dates";
import { ActionButton } from "./invite-actions";
import { MonthOfInvite } from "./month-payment";

const SETTLING: InviteAction[] = [
  "claimKeeperPayment",
  "confirmKeeperPayment",
  "confirmKeeperRefund",
  "chaseKeeperPayment",
];

/** The actions that live on the Pix card. */
export const PAYMENT_ACTIONS: InviteAction[] = [
  ...SETTLING,
  "disputeKeeperPayment",
  "takeBackKeeperClaim",
  "concedeDispute",
  "upholdNoShow",
  "waiveKeeperPayment",
];

const TONES = {
  open: "pending",
  claimed: "action",
  paid: "going",
  disputed: "danger",
  waived: "done",
  refundDue: "warn",
  refunded: "done",
} as const;

export const hasPayment = ({ invite, dueCents }: InviteDetail) =>
  dueCents > 0 || invite.payment !== "open";

interface Props {
  detail: InviteDetail;
  /** Whether the QR and the code are shown while there is something to pay. */
  withCode: boolean;
  /** The actions that the screen already offers elsewhere. */
  without?: InviteAction[];
  inChat?: boolean;
}

export function InvitePayment({ detail, withCode, without, inChat }: Props) {
  const { t } = useTranslation();
  const { invite, pix, side, actions, next, refundCents, dueCents } = detail;
  const paying = withCode && invite.payment !== "claimed";
  const offered = PAYMENT_ACTIONS.filter(
    (action) => actions.includes(action) && !without?.includes(action),
  );
  if (invite.monthly && dueCents + invite.claimedCents > 0) {
    return (
      <MonthOfInvite invite={invite}>
        {offered
          .filter((action) => action === "waiveKeeperPayment" || action === "upholdNoShow")
          .map((action) => (
            <ActionButton key={action} action={action} detail={detail} variant="text" />
          ))}
      </MonthOfInvite>
    );
  }
  const waits = detail.payNow || ["claimed", "disputed", "refundDue"].includes(invite.payment);
  const returning = invite.payment === "refundDue" || invite.payment === "refunded";
  const kept = invite.paidCents - refundCents;
  return (
    <PixCard
      cents={invite.payment === "refunded" ? invite.refundedCents : detail.amountCents}
      folded={inChat && !waits}
      description={t("invite.paymentOf", { date: dayAndMonth(invite.date) })}
      payee={paying ? pix : null}
      state={{ text: t(`invite.payment.${invite.payment}`), tone: TONES[invite.payment] }}
    >
      {paying && side === "group" && pix?.changed && (
        <Text variant="label" color="warn">
          {t("invite.keyChanged")}
        </Text>
      )}
      {paying && side === "group" && dueCents > 0 && !pix && (
        <Text variant="label" color="warn">
          {t("invite.noKeyYet")}
        </Text>
      )}
      {returning && kept > 0 && (
        <Text variant="label">{t("invite.kept", { amount: formatMoney(kept) })}</Text>
      )}
      {offered.map((action) => (
        <ActionButton
          key={action}
          action={action}
          detail={detail}
          variant={!SETTLING.includes(action) ? "text" : action === next ? "going" : "outline"}
        />
      ))}
      <Text variant="caption">{t("invite.noGuarantee")}</Text>
    </PixCard>
  );
}
