import type { PublicCall } from "@pelada/core";
import { t } from "i18next";
import { showGoodNews } from "@/component/dialog";
import { refreshBoard } from "@/data/keeper-search";
import { dispatch } from "@/data/ops";
import { dateAndTime } from "@/locales/dates";

const seenOf = ({ id: callId, revision, endsAt }: PublicCall) => ({ callId, revision, endsAt });

export function takeCall(call: PublicCall): void {
  const { verdict } = dispatch("takeCall", { ...seenOf(call), priceSeenCents: call.priceCents });
  void verdict.then((refusal) => {
    refreshBoard();
    const text = `${dateAndTime(call.date, call.startTime)} · ${call.venueName}`;
    if (!refusal) showGoodNews({ title: t("keeperMode.invites.booked"), text });
  });
}

export function offerOn(call: PublicCall, cents: number): void {
  void dispatch("offerOnCall", { ...seenOf(call), cents }).verdict.then(refreshBoard);
}
