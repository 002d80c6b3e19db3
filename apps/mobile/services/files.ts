import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a spreadsheet to the share sheet, from which it can be saved or sent. */
export async function shareCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
