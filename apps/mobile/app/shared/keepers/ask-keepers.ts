import type { KeeperSlot, Session } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { dispatch, useOps } from "@/data/ops";

/** Says so once the server has taken them, which offline is only when the signal is back. */
export function askKeepers(
  game: Session,
  slot: KeeperSlot,
  keepers: readonly { id: string; priceCents: number }[],
): void {
  const { verdict } = dispatch("inviteKeepers", {
    groupId: game.groupId,
    sessionId: game.id,
    slot,
    keepers: keepers.map(({ id, priceCents }) => ({ keeperId: id, priceSeenCents: priceCents })),
  });
  void verdict.then((refusal) => {
    if (!refusal)
      showToast({ text: t("keepers.find.sent", { count: keepers.length }), tone: "success" });
  });
}

/** The slots whose invites have not come back from the server yet. */
export function useSlotsBeingAsked(sessionId: string): KeeperSlot[] {
  return useOps("inviteKeepers")
    .filter(({ input, state }) => input.sessionId === sessionId && state !== "refused")
    .map(({ input }) => input.slot);
}
