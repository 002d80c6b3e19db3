import type { KeeperSlot, Session } from "@pelada/core";
import { dispatch, useOps } from "@/data/ops";

/** Gives the server's verdict, which offline comes only when the signal does. */
export function askKeepers(
  game: Session,
  slot: KeeperSlot,
  keepers: readonly { id: string; priceCents: number }[],
) {
  return dispatch("inviteKeepers", {
    groupId: game.groupId,
    sessionId: game.id,
    slot,
    keepers: keepers.map(({ id, priceCents }) => ({ keeperId: id, priceSeenCents: priceCents })),
  });
}

/** The slots whose invites have not come back from the server yet. */
export function useSlotsBeingAsked(sessionId: string): KeeperSlot[] {
  return useOps("inviteKeepers")
    .filter(({ input, state }) => input.sessionId === sessionId && state !== "refused")
    .map(({ input }) => input.slot);
}
