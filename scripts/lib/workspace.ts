import { execa } from "execa";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "../..");
export const MOBILE = join(ROOT, "apps/mobile");

/** Runs an installed tool. Its output is kept, for the caller to show if it fails. */
export const tool = execa({
  cwd: ROOT,
  preferLocal: true,
  localDir: ROOT,
  all: true,
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // Compilers and linters make much short-lived garbage, which Node's default space is small for.
    NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`,
  },
});

/** Runs a tool in this terminal, and takes its exit code as this script's. */
export async function handOver(command: string, parameters: string[]): Promise<void> {
  const { exitCode } = await tool(command, parameters, { stdio: "inherit", reject: false });
  process.exitCode = exitCode ?? 1;
}

/** Ends the script with a message for the person at the terminal, and no stack trace. */
export function fail(problem: unknown): never {
  console.error(problem instanceof Error ? problem.message : problem);
  process.exit(1);
}
