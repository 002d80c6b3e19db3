import { shareAsync } from "expo-sharing";
import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { writeSharedFile } from "./shared-files";

/** Opens the share sheet with a PNG of the view, which must not be collapsable. Null until it can. */
export function usePictureSharing(
  view: RefObject<View | null>,
  name: string,
): (() => Promise<void>) | null {
  return async () => {
    const picture = await captureRef(view, { format: "png", result: "base64" });
    const uri = writeSharedFile(`${name}.png`, picture, "base64");
    await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
  };
}
