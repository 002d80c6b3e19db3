import type { KeeperSlot, Session } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { dispatch, refusalText, useOps } from "@/data/ops";

/** Tells the server's verdict, which offline comes only when the signal does. */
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
  void verdict.then((refusal) =>
    showToast(
      refusal
        ? { text: refusalText(refusal), tone: "error" }
        : { text: t("hire.find.sent", { count: keepers.length }), tone: "success" },
    ),
  );
}

/** The slots whose invites have not come back from the server yet. */
export function useSlotsBeingAsked(sessionId: string): KeeperSlot[] {
  return useOps("inviteKeepers")
    .filter(({ input, state }) => input.sessionId === sessionId && state !== "refused")
    .map(({ input }) => input.slot);
}
