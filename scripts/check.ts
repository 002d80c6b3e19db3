import { availableParallelism } from "node:os";
import { resolve } from "node:path";
import { checksOf, ESLINT, SHORT_CHECKS } from "./lib/checks";
import { runParts } from "./lib/parts";
import { ROOT } from "./lib/workspace";

const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? ROOT, path));
const everything = paths.length === 0 || paths.includes(ROOT);

await runParts(
  everything ? [ESLINT, ...SHORT_CHECKS] : checksOf(paths),
  Math.min(availableParallelism(), 3),
);
