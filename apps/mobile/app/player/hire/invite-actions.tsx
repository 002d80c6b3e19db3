import { formatMoney } from "@pelada/core";
import type { InviteAction, InviteDetail } from "@pelada/core";
import { t } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { askToConfirm, showGoodNews } from "@/component/dialog";
import { Pill } from "@/component/pill";
import { showToast } from "@/component/toast";
import { dispatch, refusalText, useOps } from "@/data/ops";
import { longDate } from "@/locales/dates";
import { RatingSheet, ReplySheet } from "./invite-rating";

type PlainAction = Exclude<InviteAction, "rateKeeper" | "replyToRating">;

/** What cannot be undone says first what it will cost. */
function warningFor(action: PlainAction, detail: InviteDetail): string | null {
  const { cancelFeeCents: fee, invite, withdrawalIsLate, side } = detail;
  switch (action) {
    case "cancelInvite":
      if (invite.booking === "sent") return null;
      return fee > 0 ? t("invite.warn.fee", { amount: formatMoney(fee) }) : t("invite.warn.noFee");
    case "withdrawBooking":
      return t(withdrawalIsLate ? "invite.warn.lateWithdrawal" : "invite.warn.withdrawal");
    case "blockOtherSide":
      return t(`invite.warn.block.${side}`);
    case "reportNoShow":
    case "waiveKeeperPayment":
    case "concedeDispute":
    case "refuseChange":
      return t(`invite.warn.${action}`);
    default:
      return null;
  }
}

async function takeAction(action: PlainAction, detail: InviteDetail): Promise<void> {
  const title = t(`hire.action.${action}`);
  const text = warningFor(action, detail);
  if (
    text &&
    !(await askToConfirm({
      title: `${title}?`,
      text,
      confirm: title,
      cancel: t("common.back"),
      danger: true,
    }))
  )
    return;
  const { refusal, verdict } = dispatch(action, detail.inputs[action]);
  if (refusal) showToast({ text: refusalText(refusal), tone: "error" });
  if (await verdict) return;
  const { groupName, date, startTime } = detail.invite;
  if (action === "acceptInvite" || action === "acceptChange") {
    showGoodNews({
      title: t("keepers.invites.booked"),
      text: `${groupName}\n${longDate(date)} · ${startTime}`,
    });
  }
}

/** An action that is queued and still on offer has made no guess: the server must answer first. */
export function useSending({ invite, actions }: InviteDetail): boolean {
  return useOps(...actions).some(
    ({ input, state }) => input.inviteId === invite.id && state !== "refused",
  );
}

export function Sending() {
  const { t: say } = useTranslation();
  return <Pill tone="pending" icon="cloud-upload-outline" text={say("keepers.invites.sending")} />;
}

interface Props extends Pick<Parameters<typeof Button>[0], "variant" | "color" | "className"> {
  action: InviteAction;
  detail: InviteDetail;
}

export function ActionButton({ action, detail, ...look }: Props) {
  const { t: say } = useTranslation();
  const [writing, setWriting] = useState(false);
  const close = () => setWriting(false);
  const onPress = () =>
    action === "rateKeeper" || action === "replyToRating"
      ? setWriting(true)
      : void takeAction(action, detail);
  return (
    <>
      <Button {...look} title={say(`hire.action.${action}`)} onPress={onPress} />
      {writing &&
        (action === "rateKeeper" ? (
          <RatingSheet invite={detail.invite} onClose={close} />
        ) : (
          <ReplySheet invite={detail.invite} onClose={close} />
        ))}
    </>
  );
}
