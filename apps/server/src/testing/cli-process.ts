import { execa } from "execa";
import { onTestFinished, vi } from "vitest";
import { bundleServer } from "../../build";
import type { Environment } from "../settings";
import { callerOf } from "./client";

let bundle: Promise<string> | undefined;

/** The `pelada` command, bundled as the package's is. What it starts ends with the test. */
export async function peladaCommand() {
  const cli = await (bundle ??= bundleServer("src/cli.ts", ".cache/cli.js"));

  function run(parameters: string[], env: Environment = {}) {
    const options = { cwd: import.meta.dirname, env, extendEnv: false, reject: false };
    const child = execa(process.execPath, [cli, ...parameters], {
      ...options,
      forceKillAfterDelay: false,
    });
    onTestFinished(async () => {
      child.kill("SIGKILL");
      await child;
    });
    return child;
  }

  async function serve(env: Environment) {
    const child = run(["serve"], { PORT: "0", ...env });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => (output += String(chunk)));
    }
    const printed = async (pattern: RegExp) =>
      (await vi.waitUntil(() => pattern.exec(output), 60_000))[1] ?? "";
    return { child, printed, call: callerOf(await printed(/running at (\S+)\n/)) };
  }

  return { run, serve };
}
