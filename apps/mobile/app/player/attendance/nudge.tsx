import { localTime, toCallView } from "@pelada/core";
import type { GameList, Session } from "@pelada/core";
import { t } from "i18next";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { callOnWhatsApp } from "../links/call";

/** A notice reaches only accounts, so anyone with none is called on WhatsApp in the same tap. */
export function nudgeSilent({ groupId, id }: Session): void {
  if (!act("nudgeSilent", { groupId, sessionId: id })) return;
  const silent = readView(toCallView, groupId, id)?.silent ?? [];
  if (silent.some(({ kind }) => kind !== "member")) callOnWhatsApp({ groupId, id }, "silent");
  if (!silent.some(({ kind }) => kind === "member")) return;
  showToast({ text: t("attendance.list.nudged"), tone: "success" });
}

export function Nudge({ list: { game, nudgeRestsUntil } }: { list: GameList }) {
  const { t } = useTranslation();
  if (nudgeRestsUntil !== null) {
    const time = localTime(nudgeRestsUntil, game.zone);
    return <Banner tone="success" text={t("attendance.list.nudgeAgain", { time })} />;
  }
  return (
    <Button
      small
      variant="outline"
      color="action"
      icon="notifications-outline"
      title={t("attendance.list.nudge")}
      onPress={() => nudgeSilent(game)}
    />
  );
}
