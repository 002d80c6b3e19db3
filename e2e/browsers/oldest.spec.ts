import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { transform } from "esbuild";
import { MOBILE } from "../../scripts/lib/workspace";

/** As in docs/browsers.md. None of these can be run here. */
const OLDEST = ["safari15.4", "chrome97", "firefox104"];
// They all have \p{L}. esbuild counts only those that know the very latest Unicode.
const supported = { "regexp-unicode-property-escapes": true };

test("the app holds no syntax that the oldest browsers cannot read", async () => {
  const dist = join(MOBILE, "dist");
  const scripts = (await readdir(dist, { recursive: true })).filter((file) => file.endsWith(".js"));
  expect(scripts.length).toBeGreaterThan(3);
  for (const file of scripts) {
    const source = await readFile(join(dist, file), "utf8");
    const [asItIs, forOldest] = await Promise.all(
      ["esnext", OLDEST].map(async (target) =>
        (await transform(source, { target, supported })).code.split("\n"),
      ),
    );
    const kept = new Set(forOldest);
    expect.soft(asItIs.filter((line) => !kept.has(line)).slice(0, 5), file).toEqual([]);
  }
});
