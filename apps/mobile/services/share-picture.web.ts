import type { RefObject } from "react";
import type { View } from "react-native";

/** Opens the share sheet with a PNG of the view, or downloads it where the browser has none. */
export async function sharePicture(view: RefObject<View | null>, name: string): Promise<void> {
  // It brings a whole renderer with it, which few visits need.
  const { captureRef } = await import("react-native-view-shot");
  // That renderer finds the text's baseline with an inline image; Tailwind makes images blocks.
  const baseline = document.head.appendChild(document.createElement("style"));
  baseline.textContent = "body > div > span + img { display: inline }";
  const base64 = await captureRef(view, { format: "png", result: "base64" }).finally(() =>
    baseline.remove(),
  );
  const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
  const file = new File([bytes], `${name}.png`, { type: "image/png" });
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    if (error instanceof DOMException && error.name === "AbortError") return;
    const link = document.createElement("a");
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
  }
}
