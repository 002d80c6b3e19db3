import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "@playwright/test";

const APP = join(import.meta.dirname, "../../apps/mobile/app");

/** These only draw a frame for other screens. */
const NOT_VISITED = ["layout", "keeper/frame/keeper-screen"];

const read = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => ({ file, text: readFileSync(join(folder, file), "utf8") }));

test("every screen and sheet is on the tour", () => {
  const visited = read(import.meta.dirname, /\.spec\.ts$/).flatMap(({ text }) =>
    [...text.matchAll(/\blook\(\s*["`]([\w/-]+)/g)].map(([, name]) => name),
  );
  const screens = read(APP, /(?<!\.test)\.tsx$/)
    .filter(({ text }) => /<(\w*Screen|Sheet)[\s>]/.test(text))
    .map(({ file }) => file.replace(/\.tsx$/, "").replaceAll("\\", "/"))
    .filter((file) => !NOT_VISITED.includes(file));
  expect(screens.length).toBeGreaterThan(50);
  const left = screens.filter((file) => !visited.some((name) => `/${file}`.endsWith(`/${name}`)));
  expect(left, "Add a look() at each of these to a spec in e2e/screens").toEqual([]);
});
