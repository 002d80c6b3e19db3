import { beforeAll, expect, onTestFinished, test } from "vitest";
import { peladaCommand } from "./testing/cli-process";
import { createTestDatabase } from "./testing/test-database";

let pelada, serve;
beforeAll(async () => {
  ({ run: pelada, serve } = await peladaCommand());
});

test.each(["SIGINT", "SIGTERM"])(
  "serve prints its address and codes, and stops on %s",
  async (signal) => {
    const database = await createTestDatabase();
    onTestFinished(database.remove);
    const { child, printed, call } = await serve(database.env);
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
