import { useEffect, useState } from "react";
import type { RefObject } from "react";
import type { View } from "react-native";
import { handOver } from "./hand-over.web";
import type * as Phone from "./share-picture";

/** Lets the screen paint first, and a burst of changes end. */
const SETTLE_MS = 200;

async function draw(view: RefObject<View | null>, name: string): Promise<File> {
  // It brings a whole renderer with it, which few visits need.
  const { captureRef } = await import("react-native-view-shot");
  // That renderer finds the text's baseline with an inline image; Tailwind makes images blocks.
  const baseline = document.head.appendChild(document.createElement("style"));
  baseline.textContent = "body > div > span + img { display: inline }";
  const base64 = await captureRef(view, { format: "png", result: "base64" }).finally(() =>
    baseline.remove(),
  );
  const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
  return new File([bytes], `${name}.png`, { type: "image/png" });
}

/** A share sheet opens only just after a tap, so the picture is drawn before, and on each change. */
export const usePictureSharing: typeof Phone.usePictureSharing = (view, name) => {
  const [drawn, setDrawn] = useState<{ file: File | null } | null>(null);
  useEffect(() => {
    let latest: ReturnType<typeof setTimeout> | undefined;
    const drawSoon = () => {
      clearTimeout(latest);
      const mine = (latest = setTimeout(() => {
        void draw(view, name)
          .catch(() => null)
          .then((file) => latest === mine && setDrawn({ file }));
      }, SETTLE_MS));
    };
    const changes = new MutationObserver(() => {
      setDrawn(null);
      drawSoon();
    });
    const node = view.current as unknown as Node;
    changes.observe(node, { subtree: true, childList: true, characterData: true });
    drawSoon();
    return () => {
      clearTimeout(latest);
      changes.disconnect();
    };
  }, [view, name]);
  return drawn && (async () => handOver(drawn.file ?? (await draw(view, name)), "share"));
};
