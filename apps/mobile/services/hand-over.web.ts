import { useStrandedFile } from "./stranded-file";
import { isInAppBrowser } from "./system.web";

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** False where there is no share sheet, or it refuses. Closing it is the person's choice. */
async function shared(file: File): Promise<boolean> {
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === "AbortError";
  }
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

function offerLink(file: File): void {
  const reader = new FileReader();
  reader.onload = () =>
    useStrandedFile.setState({ file: { name: file.name, dataUrl: reader.result as string } });
  reader.readAsDataURL(file);
}

/** Inside another app a download from the page fails in silence, so none is tried there. */
export async function handOver(file: File, how: "share" | "download"): Promise<void> {
  if ((how === "share" || isInAppBrowser()) && (await shared(file))) return;
  if (isInAppBrowser()) offerLink(file);
  else download(file);
}
