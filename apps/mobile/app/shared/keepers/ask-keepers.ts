import { gameKeepers } from "@pelada/core";
import type { FoundKeeper, KeeperSlot, Session } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { dispatch, useOps } from "@/data/ops";
import { readView } from "@/data/views";

type Asked = Pick<FoundKeeper, "id" | "name" | "priceCents">;

const namesOf = (keepers: Asked[]) => keepers.map(({ name }) => name).join(", ");

/** Says who was invited once the server has answered, which offline is only when the signal is back. */
export function askKeepers(game: Session, slot: KeeperSlot, keepers: readonly Asked[]): void {
  const { verdict } = dispatch("inviteKeepers", {
    groupId: game.groupId,
    sessionId: game.id,
    slot,
    keepers: keepers.map(({ id, priceCents }) => ({ keeperId: id, priceSeenCents: priceCents })),
  });
  void verdict.then((refusal) => {
    if (refusal) return;
    const asked = readView(gameKeepers, game.id)?.askedIds ?? [];
    const [sent, skipped] = [true, false].map((was) =>
      keepers.filter(({ id }) => asked.includes(id) === was),
    ) as [Asked[], Asked[]];
    if (skipped.length === 0) {
      showToast({ text: t("keepers.find.sent", { count: keepers.length }), tone: "success" });
      return;
    }
    const lines = [
      t("market.search.skipped", { names: namesOf(skipped), count: skipped.length }),
      sent.length > 0 && t("market.search.invited", { names: namesOf(sent) }),
    ];
    showToast({ text: lines.filter(Boolean).join(" ") });
  });
}

/** The slots whose invites have not come back from the server yet. */
export function useSlotsBeingAsked(sessionId: string): KeeperSlot[] {
  return useOps("inviteKeepers")
    .filter(({ input, state }) => input.sessionId === sessionId && state !== "refused")
    .map(({ input }) => input.slot);
}
