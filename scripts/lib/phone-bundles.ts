import { readdirSync } from "node:fs";
import { join } from "node:path";
import { MOBILE, ROOT, tool } from "./workspace";

const OUTPUT = join(MOBILE, ".cache/phone");
const COMPILERS = join(ROOT, "node_modules/hermes-compiler/hermesc");
/** Hermes ships no compiler for Linux on Arm. */
const COMPILER: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: process.arch === "x64" ? "linux64-bin/hermesc" : undefined,
  win32: "win64-bin/hermesc.exe",
};

/** Bundles for iOS and Android, which catches imports and syntax that only a browser accepts. */
export async function exportPhoneBundles(): Promise<void> {
  const options = ["--no-bytecode", "--no-minify", "--max-workers=1", `--output-dir=${OUTPUT}`];
  const env = { EXPO_OVERRIDE_METRO_CONFIG: "testing/bundles/metro.config.js" };
  await tool({ cwd: MOBILE, env })`expo export --platform=ios --platform=android ${options}`;

  const compiler = COMPILER[process.platform];
  if (!compiler) return;
  for (const platform of ["ios", "android"]) {
    const folder = join(OUTPUT, "_expo/static/js", platform);
    for (const file of readdirSync(folder)) {
      // Expo would have Hermes optimize too, which takes six times as long and refuses no more.
      await tool({
        cwd: folder,
      })`${join(COMPILERS, compiler)} -O0 -w -emit-binary -out ${file}.hbc ${file}`;
    }
  }
}
