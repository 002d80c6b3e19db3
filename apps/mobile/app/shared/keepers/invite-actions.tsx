import { formatMoney, inviteDetail } from "@pelada/core";
import type { InviteAction, InviteDetail } from "@pelada/core";
import { t } from "i18next";
import { useState } from "react";
import { Button } from "@/component/button";
import { askToConfirm, showGoodNews } from "@/component/dialog";
import { showToast } from "@/component/toast";
import { discardOps, dispatch, refusalText } from "@/data/ops";
import { readView } from "@/data/views";
import { longDate, withTime } from "@/locales/dates";
import { RatingSheet, ReplySheet } from "./rating-sheets";

type PlainAction = Exclude<InviteAction, "rateKeeper" | "replyToRating">;

/** What cannot be undone says first what it will cost. */
function warningFor(action: PlainAction, detail: InviteDetail): string | null {
  const { cancelFeeCents: fee, invite, withdrawalIsLate, side } = detail;
  const name = invite.keeperName;
  switch (action) {
    case "cancelInvite":
      if (invite.booking === "sent") return null;
      return fee > 0
        ? t("invite.warn.fee", { amount: formatMoney(fee), name })
        : t("invite.warn.noFee", { name });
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
    case "refuseChange":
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

function titleOf(action: InviteAction, { invite }: InviteDetail): string {
  const booked = action === "cancelInvite" && invite.booking === "accepted";
  return t(booked ? "keepers.action.cancelBooking" : `keepers.action.${action}`);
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
  const refused = await verdict;
  if (refused?.code === "fee_has_risen") {
    discardOps([id]);
    return takeAction(action, readView(inviteDetail, detail.invite.id) ?? detail);
  }
  if (!refused && (action === "acceptInvite" || action === "acceptChange")) {
    const { groupName, date, startTime } = detail.invite;
    showGoodNews({
      title: t("keeperMode.invites.booked"),
      text: `${groupName}\n${withTime(longDate(date), startTime)}`,
    });
  }
}

interface Props extends Pick<Parameters<typeof Button>[0], "variant" | "color" | "className"> {
  action: InviteAction;
  detail: InviteDetail;
}

export function ActionButton({ action, detail, ...look }: Props) {
  const [writing, setWriting] = useState(false);
  const close = () => setWriting(false);
  const onPress = () =>
    action === "rateKeeper" || action === "replyToRating"
      ? setWriting(true)
      : void takeAction(action, detail);
  return (
    <>
      <Button {...look} title={titleOf(action, detail)} onPress={onPress} />
      {writing &&
        (action === "rateKeeper" ? (
          <RatingSheet invite={detail.invite} onClose={close} />
        ) : (
          <ReplySheet invite={detail.invite} onClose={close} />
        ))}
    </>
  );
}
