import { shareAsync } from "expo-sharing";
import { writeSharedFile } from "./shared-files";

/** Hands a spreadsheet to the share sheet, from which it can be saved or sent. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const uri = writeSharedFile(name, text, "utf8");
  await shareAsync(uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
