import { formatMoney, inviteDetail, noticesAboutView } from "@pelada/core";
import type { InviteAction, InviteDetail } from "@pelada/core";
import { t } from "i18next";
import { Button } from "@/component/button";
import { askToConfirm, showGoodNews } from "@/component/dialog";
import { showToast } from "@/component/toast";
import { discardOps, dispatch, refusalText } from "@/data/ops";
import { readView } from "@/data/views";
import { longDate, withTime } from "@/locales/dates";
import { markSeen } from "../notices/open-notice";
import { isWritten, openInviteSheet } from "./invite-sheets";
import type { WrittenAction } from "./invite-sheets";

type PlainAction = Exclude<InviteAction, WrittenAction>;

function cancellingCosts(detail: InviteDetail): string {
  const { cancelFeeCents: fee, cancelRefundCents: back, invite } = detail;
  const name = invite.keeperName;
  if (detail.cancelIsNoShow) return t("invite.warn.cancelIsNoShow", { name });
  if (back > 0) {
    const figures = { name, fee: formatMoney(fee), amount: formatMoney(back) };
    return t(fee > 0 ? "invite.warn.refund" : "invite.warn.refundAll", figures);
  }
  if (fee === 0) return t("invite.warn.noFee", { name });
  return invite.paidCents + invite.claimedCents > 0
    ? t("invite.warn.feePaid", { name })
    : t("invite.warn.fee", { amount: formatMoney(fee), name });
}

/** What cannot be undone says first what it will cost. */
function warningFor(action: PlainAction, detail: InviteDetail): string | null {
  const { invite, withdrawalIsLate, side } = detail;
  switch (action) {
    case "cancelInvite":
      return invite.booking === "sent" ? null : cancellingCosts(detail);
    case "refuseChange":
      return t(invite.weeklyId ? "invite.warn.refuseEveryWeek" : "invite.warn.refuseChange");
    case "withdrawBooking":
      return t(withdrawalIsLate ? "invite.warn.lateWithdrawal" : "invite.warn.withdrawal");
    case "confirmKeeperPayment":
      return invite.payment === "open"
        ? t("invite.warn.unclaimed", { amount: formatMoney(detail.dueCents) })
        : null;
    case "blockOtherSide":
      return t(`invite.warn.block.${side}`);
    case "declineInvite":
      return t("invite.warn.declineInvite", {
        group: invite.groupName,
        date: withTime(longDate(invite.date), invite.startTime),
      });
    case "disputeKeeperPayment":
    case "reportNoShow":
    case "waiveKeeperPayment":
    case "concedeDispute":
    case "upholdNoShow":
      return t(`invite.warn.${action}`);
    default:
      return null;
  }
}

/** For the actions whose own name makes no question. */
function questionFor(action: PlainAction): string | null {
  if (action === "confirmKeeperPayment") return t("invite.warn.unclaimedTitle");
  return action === "disputeKeeperPayment" ? t("invite.warn.disputeTitle") : null;
}

function titleOf(action: InviteAction, { invite, cancelIsNoShow }: InviteDetail): string {
  const leaving =
    invite.booking === "accepted" && ["cancelInvite", "withdrawBooking"].includes(action);
  if (leaving && invite.weeklyId && !cancelIsNoShow) return t("keepers.action.skipWeek");
  if (leaving && action === "cancelInvite") return t("keepers.action.cancelBooking");
  // With two prices on the table, accepting says which.
  if (invite.counterCents !== null && ["acceptInvite", "acceptCounterOffer"].includes(action)) {
    const cents = action === "acceptInvite" ? invite.priceCents : invite.counterCents;
    return t("keepers.action.acceptCounterOffer", {
      amount: formatMoney(cents).replace(" ", "\u00a0"),
    });
  }
  return t(`keepers.action.${action}`);
}

async function takeAction(action: PlainAction, detail: InviteDetail): Promise<void> {
  const confirm = titleOf(action, detail);
  const text = warningFor(action, detail);
  const receiving = action === "confirmKeeperPayment";
  const title = questionFor(action) ?? `${confirm}?`;
  const question = { title, confirm, cancel: t("common.back"), danger: !receiving };
  if (text && !(await askToConfirm({ ...question, text }))) return;

  const { id, refusal, verdict } = dispatch(action, detail.inputs[action]);
  if (refusal) {
    showToast({ text: refusalText(refusal), tone: "error" });
    return;
  }
  // Whoever answers from a list has read its notice without opening it.
  markSeen(readView(noticesAboutView, { inviteId: detail.invite.id }));
  const refused = await verdict;
  if (refused?.code === "fee_has_risen") {
    discardOps([id]);
    return takeAction(action, readView(inviteDetail, detail.invite.id) ?? detail);
  }
  if (!refused && action === "chaseKeeperPayment") {
    showToast({ text: t("bookings.weekly.chased"), tone: "success" });
  }
  if (!refused && (action === "acceptInvite" || action === "acceptChange")) {
    const { groupName, date, startTime } = detail.invite;
    showGoodNews({
      title: t("keeperMode.invites.booked"),
      text: `${groupName}\n${withTime(longDate(date), startTime)}`,
    });
  }
}

interface Props extends Pick<
  Parameters<typeof Button>[0],
  "variant" | "color" | "className" | "small" | "label"
> {
  action: InviteAction;
  detail: InviteDetail;
}

export function ActionButton({ action, detail, ...look }: Props) {
  const onPress = () =>
    isWritten(action) ? openInviteSheet(detail.invite.id, action) : void takeAction(action, detail);
  return <Button {...look} title={titleOf(action, detail)} onPress={onPress} />;
}
