import { appendFile, cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MOBILE } from "../../scripts/lib/workspace";
import { button } from "../support/controls";
import { expect, test as base } from "../support/fixtures";

const test = base.extend<{ webDir: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads its fixtures from this pattern.
  async webDir({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), "pelada-release-"));
    await cp(join(MOBILE, "dist"), folder, {
      recursive: true,
      filter: (file) => !/sw\.js\.\w+$/.test(file),
    });
    await provide(folder);
    await rm(folder, { recursive: true, force: true });
  },
  settings: ({ webDir }, provide) => provide({ WEB_DIR: webDir }),
});

test("a new release replaces the old one in every tab, since it removes the old one's files", async ({
  open,
  webDir,
}) => {
  const older = await open(null);
  await expect.poll(() => older.evaluate("!!navigator.serviceWorker.controller")).toBe(true);
  await appendFile(join(webDir, "sw.js"), "\n// The next release");
  await older.evaluate(
    "navigator.serviceWorker.ready.then((worker) => worker.update()).then(() => true)",
  );
  await expect
    .poll(() => older.evaluate("navigator.serviceWorker.ready.then(({ waiting }) => !!waiting)"))
    .toBe(true);

  const reloaded = older.waitForEvent("load");
  const newer = await older.context().newPage();
  await newer.goto("/", { waitUntil: "commit" });
  await reloaded;
  for (const tab of [older, newer]) await expect(button(tab, "Começar")).toBeVisible();
});
