import { MOBILE, tool } from "./workspace";

/** Bundles for iOS and Android, which catches imports and syntax that only a browser accepts. */
export async function exportPhoneBundles(): Promise<void> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await tool(
    "expo",
    ["export", "--platform=ios", "--platform=android", "--output-dir=.cache/phone", ...bytecode],
    { cwd: MOBILE },
  );
}
