// Raises the version everywhere, names the changelog's entry and records the fixtures.
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fail, handOver, ROOT, tool } from "./lib/workspace";

const [version = "", ...forFixtures] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(version)) fail("Name the version: npm run release -- 1.2.3");

const everywhere = ["--workspaces", "--include-workspace-root", "--no-workspaces-update"];
await tool`npm version ${version} ${everywhere} --allow-same-version --no-git-tag-version`.catch(
  fail,
);
await tool`npm install --package-lock-only --ignore-scripts --offline --no-audit`.catch(fail);

const changelog = join(ROOT, "CHANGELOG.md");
const text = await readFile(changelog, "utf8");
await writeFile(changelog, text.replace(/^## Unreleased$/m, `## ${version}`));

await handOver("npm", ["run", "fixtures", "--", ...forFixtures]);
