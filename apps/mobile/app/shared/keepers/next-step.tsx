import type { InviteAction, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { useOps } from "@/data/ops";
import { ActionButton } from "./invite-actions";

/** A next step that is a question comes with its "no". */
const OPPOSITE: Partial<Record<InviteAction, InviteAction>> = {
  acceptInvite: "declineInvite",
  acceptCounterOffer: "cancelInvite",
  acceptChange: "refuseChange",
  confirmKeeperPayment: "disputeKeeperPayment",
  completeBooking: "reportNoShow",
};

const oppositeOf = ({ next, actions }: InviteDetail) =>
  actions.find((action) => next && action === OPPOSITE[next]);

/** The actions that `NextStep` offers. */
export const nextActions = (detail: InviteDetail) =>
  [detail.next, oppositeOf(detail)].flatMap((action) => action ?? []);

/** An action that is queued and still on offer has made no guess: the server must answer first. */
export function useSending({ invite, actions }: InviteDetail): boolean {
  return useOps(...actions).some(
    ({ input, state }) => input.inviteId === invite.id && state !== "refused",
  );
}

export function NextStep({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const sending = useSending(detail);
  const { next } = detail;
  if (sending) return <Pill icon="cloud-upload-outline" text={t("chat.unsent")} />;
  if (!next) return null;
  const no = oppositeOf(detail);
  return (
    <View className="flex-row gap-2">
      {no && (
        <ActionButton
          className="flex-1"
          variant="outline"
          color="danger"
          action={no}
          detail={detail}
        />
      )}
      <ActionButton key={next} className="flex-1" variant="going" action={next} detail={detail} />
    </View>
  );
}
