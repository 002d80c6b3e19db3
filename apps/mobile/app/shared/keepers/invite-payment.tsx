import type { InviteAction, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { PixCard } from "@/component/pix-card";
import { Text } from "@/component/text";
import { dayAndMonth } from "@/locales/dates";
import { ActionButton } from "./invite-actions";

const SETTLING: InviteAction[] = [
  "claimKeeperPayment",
  "confirmKeeperPayment",
  "confirmKeeperRefund",
];

/** The actions that live on the Pix card. */
export const PAYMENT_ACTIONS: InviteAction[] = [
  ...SETTLING,
  "disputeKeeperPayment",
  "takeBackKeeperClaim",
  "concedeDispute",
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
}

export function InvitePayment({ detail, withCode, without }: Props) {
  const { t } = useTranslation();
  const { invite, pix, side, actions, next, refundCents, dueCents } = detail;
  const paying = withCode && invite.payment !== "claimed";
  return (
    <PixCard
      cents={refundCents || dueCents || invite.claimedCents || invite.paidCents}
      description={t("invite.paymentOf", { date: dayAndMonth(invite.date) })}
      payee={paying ? pix : null}
      state={{ text: t(`invite.payment.${invite.payment}`), tone: TONES[invite.payment] }}
    >
      {paying && side === "group" && pix?.changed && (
        <Text variant="label" color="warn">
          {t("invite.keyChanged")}
        </Text>
      )}
      {PAYMENT_ACTIONS.filter(
        (action) => actions.includes(action) && !without?.includes(action),
      ).map((action) => (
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
