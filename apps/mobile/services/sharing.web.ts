import { t } from "i18next";
import { copyText } from "./clipboard";

/** Opens the share sheet, or copies where the browser has none or refuses. */
export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === "AbortError";
    if (!dismissed) await copyText(text, t("common.copiedToShare"));
  }
}
