import { availableParallelism } from "node:os";
import { stripVTControlCharacters } from "node:util";
import { ESLINT, SHORT_CHECKS } from "./lib/checks";
import { type Part, printSummary, runParts } from "./lib/parts";
import { exportPhoneBundles } from "./lib/phone-bundles";
import { BROWSERS, requireProgram } from "./lib/programs";
import { buildWebApp } from "./lib/web-build";
import { MOBILE, tool } from "./lib/workspace";

// Much of each part is single-threaded, so parts side by side keep the cores busier than one part
// with many workers does.
const lanes = Math.min(availableParallelism(), 4);
const workers = `--maxWorkers=${Math.ceil(availableParallelism() / lanes)}`;

/** The runner's last "N passed", which in Vitest, Jest and Playwright alike counts the tests. */
async function counted(run: Promise<{ all: string }>): Promise<string | undefined> {
  return stripVTControlCharacters((await run).all)
    .match(/\d+ passed/g)
    ?.at(-1);
}

function serverTests(project: string) {
  return counted(tool`vitest run --root apps/server --project ${project} ${workers}`);
}

// Installing mostly waits on the network, which the other parts' work hides.
const installed = requireProgram("PostgreSQL", "Caddy", ...BROWSERS);
installed.catch(() => null); // The parts that wait for it report it.

let building: Promise<void> | undefined;
const webApp = () => (building ??= buildWebApp({ quick: true, oneCore: true }));

// The longest parts come first, so that the lanes end together.
const PARTS: Part[] = [
  {
    name: "Bundles: web, iOS, Android",
    // One after the other, because NativeWind writes both builds' styles to one folder.
    run: () => webApp().then(exportPhoneBundles),
  },
  {
    name: "Screens: iOS, Android",
    run: () => counted(tool({ cwd: MOBILE })`jest --ci ${workers}`),
  },
  { name: "Server: PGlite", run: () => installed.then(() => serverTests("pglite")) },
  { name: "Server: PostgreSQL", run: () => installed.then(() => serverTests("postgres")) },
  { name: "Core", run: () => counted(tool`vitest run --root packages/core ${workers}`) },
  ESLINT,
  ...SHORT_CHECKS,
  { name: "Scripts", run: () => counted(tool`vitest run --dir scripts ${workers}`) },
  // Last, with workers of its own that take over the cores as the other lanes end.
  {
    name: "Browser",
    async run() {
      await Promise.all([installed, webApp()]);
      return counted(tool`playwright test --config e2e --forbid-only`);
    },
  },
];

console.log("Running every check and test. Each part reports when it ends.");
printSummary(await runParts(PARTS, lanes));
