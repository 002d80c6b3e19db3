import { t } from "i18next";
import { Share } from "react-native";
import { showToast } from "@/component/toast";

export async function shareText(text: string): Promise<void> {
  try {
    await Share.share({ message: text });
  } catch {
    showToast({ text: t("common.shareFailed"), tone: "error" });
  }
}
