import { t } from "i18next";
import { Platform, Share } from "react-native";
import { showToast } from "@/component/toast";

/**
 * iOS opens its share sheet on top of ours. If the same tap closes ours, React Native dismisses the
 * share sheet in its place, and leaves an empty window over the app.
 */
const SHEET_CLOSES_WITHIN_MS = 150;

export async function shareText(text: string): Promise<void> {
  if (Platform.OS === "ios") await new Promise((go) => setTimeout(go, SHEET_CLOSES_WITHIN_MS));
  try {
    await Share.share({ message: text });
  } catch {
    showToast({ text: t("common.shareFailed"), tone: "error" });
  }
}
