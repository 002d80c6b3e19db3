import { gameFilePath } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import type * as Phone from "./calendar";

const KEEP_FILE_MS = 60_000;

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
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: `pelada-${game.date}.ics` }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FILE_MS);
};
