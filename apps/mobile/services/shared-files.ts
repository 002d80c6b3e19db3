import { Directory, File, Paths } from "expo-file-system";

const folder = () => new Directory(Paths.cache, "shared");

/** It stays after the share sheet closes, since on Android the other app may read it later. */
export function writeSharedFile(
  name: string,
  content: string,
  encoding: "utf8" | "base64",
): string {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export function forgetSharedFiles(): void {
  // 0.1.0 left its spreadsheets loose in the cache.
  const loose = Paths.cache.list().filter(({ name }) => name.endsWith(".csv"));
  for (const entry of [folder(), ...loose]) if (entry.exists) entry.delete();
}
