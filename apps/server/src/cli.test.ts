import { execa } from "execa";
import { beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { bundleServer } from "../build";
import { callerOf } from "./testing/client";
import { createTestDatabase } from "./testing/test-database";

let cli;
beforeAll(async () => {
  cli = await bundleServer("src/cli.ts", ".cache/cli.js");
});

const pelada = (parameters, env = {}) =>
  execa(process.execPath, [cli, ...parameters], {
    cwd: import.meta.dirname,
    env,
    extendEnv: false,
    reject: false,
  });

test.each(["SIGINT", "SIGTERM"])(
  "serve prints its address and codes, and stops on %s",
  async (signal) => {
    const database = await createTestDatabase();
    const child = pelada(["serve"], { PORT: "0", ...database.env });
    onTestFinished(async () => {
      child.kill();
      await child;
      await database.remove();
    });
    let output = "";
    child.stdout.on("data", (chunk) => (output += chunk));
    const printed = async (pattern) => (await vi.waitUntil(() => pattern.exec(output), 40_000))[1];

    const call = callerOf(await printed(/running at (\S+)\n/));
    const contact = "ze@example.com";
    await call("POST", "/auth/code", { body: { contact } });
    const code = await printed(/ze@example.com: (\d{6})/);
    expect((await call("POST", "/auth/verify", { body: { contact, code } })).status).toBe(200);

    child.kill(signal);
    expect(await child).toMatchObject({ exitCode: 0, stderr: "" });
  },
);

test("a wrong setting or command is explained in a line, with no stack trace", async () => {
  expect(await pelada(["serve"], { PORT: "oitenta" })).toMatchObject({
    exitCode: 1,
    stderr: "PORT must be a whole number from 0 to 65535.",
  });
  expect(await pelada(["server"])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Usage/),
  });
});
