import { gameFilePath } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import type * as Phone from "./calendar";
import { handOver } from "./hand-over.web";

/** Downloads the game as an .ics file, which any calendar opens. */
export const addToCalendar: typeof Phone.addToCalendar = async (game) => {
  const response = await fetch(gameFilePath(game.id)).catch(() => null);
  const file = response?.ok ? await response.blob().catch(() => null) : null;
  if (!file) {
    showToast({
      text: t(response ? "calendar.addFailed" : "calendar.needsSignal"),
      tone: "error",
    });
    return;
  }
  await handOver(
    new File([file], `pelada-${game.date}.ics`, { type: "text/calendar" }),
    "download",
  );
};
