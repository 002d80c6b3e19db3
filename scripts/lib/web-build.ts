import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { writeServiceWorker } from "./service-worker";
import { MOBILE, ROOT, tool } from "./workspace";

const DIST = join(MOBILE, "dist");
const RECORD = join(MOBILE, ".cache/web-build");
const SOURCE_FOLDERS = [MOBILE, join(ROOT, "packages/core"), import.meta.dirname];
const NOT_SOURCE = /^(node_modules|dist|android|ios|\.cache|\.expo)$|\.(test\.tsx?|tsbuildinfo)$/;
const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ico|wasm|ttf)$/;

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skip) : [path];
    });
}

function hashOfSources(): string {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  const hash = createHash("sha256").update(JSON.stringify(inlined.sort()));
  const sources = SOURCE_FOLDERS.flatMap((folder) => filesIn(folder, NOT_SOURCE));
  for (const file of [join(ROOT, "package-lock.json"), ...sources.sort()]) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest("hex");
}

async function compress(file: string, quick: boolean): Promise<void> {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 3 : constants.BROTLI_MAX_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: quick ? 1 : 9 }));
}

/**
 * Brings apps/mobile/dist up to date, doing only the steps that are missing. A quick build differs
 * from a full one only in how hard its .br and .gz copies are squeezed. On `oneCore` it takes
 * longer and a quarter less CPU.
 */
export async function buildWebApp({ quick = false, oneCore = false } = {}): Promise<void> {
  const sources = hashOfSources();
  const built = existsSync(DIST) && existsSync(RECORD) ? readFileSync(RECORD, "utf8") : "";
  const wanted = `${sources} ${quick ? "quick" : "full"}`;
  if (built === wanted || built === `${sources} full`) return;

  console.log("Building the browser app…");
  await rm(RECORD, { force: true });
  if (!built.startsWith(sources)) {
    const workers = oneCore ? ["--max-workers=1"] : [];
    await tool({ cwd: MOBILE })`expo export --platform=web --output-dir=${DIST} ${workers}`;
    await writeServiceWorker(DIST);
  }
  const files = filesIn(DIST).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => compress(file, quick)));
  await mkdir(dirname(RECORD), { recursive: true });
  await writeFile(RECORD, wanted);
}
