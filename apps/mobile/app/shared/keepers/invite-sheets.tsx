import type { InviteAction, InviteDetail } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";
import { RatingSheet, ReplySheet } from "./rating-sheets";
import { CounterOfferSheet, WhatsAppSheet } from "./typing-sheets";

const SHEETS = {
  rateKeeper: RatingSheet,
  replyToRating: ReplySheet,
  counterOffer: CounterOfferSheet,
  shareWhatsApp: WhatsAppSheet,
};

export type WrittenAction = keyof typeof SHEETS;

export const isWritten = (action: InviteAction): action is WrittenAction => action in SHEETS;

const useOpened = create<{ opened: { inviteId: string; action: WrittenAction } | null }>(() => ({
  opened: null,
}));

export const openInviteSheet = (inviteId: string, action: WrittenAction) =>
  useOpened.setState({ opened: { inviteId, action } });

const onClose = () => useOpened.setState({ opened: null });

/** Apart from the buttons, which come and go as the other side acts while someone is typing. */
export function InviteSheets({ detail: { invite, actions } }: { detail: InviteDetail }) {
  const action = useOpened(({ opened }) => (opened?.inviteId === invite.id ? opened.action : null));
  const possible = useIsFocused() && action !== null && actions.includes(action);
  useEffect(() => (possible ? onClose : undefined), [possible]);
  if (!possible) return null;
  const Chosen = SHEETS[action];
  return <Chosen invite={invite} onClose={onClose} />;
}
