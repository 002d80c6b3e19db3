import { afterEach, expect, test, vi } from "vitest";
import { runParts } from "./parts";
import { tool } from "./workspace";

afterEach(() => {
  process.exitCode = 0;
});

test("a failing part shows its output, fails the command and stops no other", async () => {
  const errors = vi.spyOn(console, "error").mockReturnValue();
  vi.spyOn(console, "log").mockReturnValue();
  const outcomes = await runParts(
    [
      {
        name: "broken",
        run: () => tool("node", ["--eval", "console.log(6 * 7); process.exit(1)"]),
      },
      { name: "sound", run: async () => "3 passed" },
    ],
    1,
  );
  expect(outcomes).toMatchObject([{ passed: false }, { passed: true, note: "3 passed" }]);
  expect(errors).toHaveBeenCalledWith(expect.stringMatching(/^42$/m));
  expect(process.exitCode).toBe(1);
});
