import { wouldLoseTurnView } from "@pelada/core";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { readView } from "@/data/views";

type Who = { sessionId: string; membershipId: string };

/** Asks first if the place would pass to someone else. `name` is for anyone but the user. */
export function dropOut({ sessionId, membershipId }: Who, drop: () => void, name?: string): void {
  const loses = readView(wouldLoseTurnView, sessionId, membershipId);
  if (!loses) {
    drop();
    return;
  }
  void askToConfirm({
    title: t(`attendance.dropOut.${loses}.${name ? "theirs" : "own"}`, { name }),
    text: t(`attendance.dropOut.${loses}.text`),
    confirm: t(`attendance.dropOut.${loses}.confirm`),
    cancel: t("common.back"),
    danger: true,
  }).then((sure) => sure && drop());
}
