import type { GameKeepers, SlotStanding } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askToConfirm } from "@/component/dialog";

export type OpenSlots = [SlotStanding, ...SlotStanding[]];

/** The slot that a search is for. If it fills meanwhile, the other is used only after a question. */
export function useSlot({ slots }: GameKeepers, open: OpenSlots) {
  const { t } = useTranslation();
  const [wanted, choose] = useState(open[0].slot);
  const standing = open.find(({ slot }) => slot === wanted) ?? open[0];
  const moved = standing.slot !== wanted;
  const takenBy = moved && slots.find(({ slot }) => slot === wanted)?.booked?.invite.keeperName;

  async function ifMeant(work: (slot: SlotStanding["slot"]) => void): Promise<void> {
    const question = {
      title: t("market.search.secondTitle"),
      text: takenBy
        ? t("market.search.secondText", { name: takenBy })
        : t("market.search.secondFull"),
      confirm: t("market.search.second"),
    };
    if (moved && !(await askToConfirm(question))) return;
    choose(standing.slot);
    work(standing.slot);
  }

  return { ...standing, choose, takenBy, ifMeant };
}
