import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { showToast } from "@/component/toast";

/** Copies, and says whether it worked. */
export async function copyText(
  text: string,
  toastText: string = t("common.copied"),
): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(
    copied ? { text: toastText, tone: "success" } : { text: t("common.copyFailed"), tone: "error" },
  );
}
