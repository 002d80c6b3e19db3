// Preloaded into a server process, in each of its threads: DATA_DIR is then on a disk whose size in
// bytes is whatever the file DISK_SIZE_FILE holds. Mounting a real one takes root.
const fs = require("node:fs");
const path = require("node:path");

const { DATA_DIR = "", DISK_SIZE_FILE = "" } = process.env;

function freeBytes() {
  const used = fs
    .readdirSync(DATA_DIR, { recursive: true, encoding: "utf8" })
    .map((name) => fs.statSync(path.join(DATA_DIR, name), { throwIfNoEntry: false }))
    .reduce((sum, stats) => sum + (stats?.isFile() ? stats.size : 0), 0);
  return Math.max(0, Number(fs.readFileSync(DISK_SIZE_FILE, "utf8")) - used);
}

const { writeSync } = fs;
let free = 0;
let countedFor = "";

Object.assign(fs, {
  /** @param {[number, Uint8Array, number, number, number | undefined]} parameters */
  writeSync(...parameters) {
    const [descriptor, , , length, position] = parameters;
    const growth = (position ?? -Infinity) + length - fs.fstatSync(descriptor).size;
    if (growth > 0) {
      const size = fs.readFileSync(DISK_SIZE_FILE, "utf8");
      if (growth > free || size !== countedFor) [free, countedFor] = [freeBytes(), size];
      if (growth > free) throw Object.assign(new Error("No space left"), { code: "ENOSPC" });
      free -= growth;
    }
    return writeSync(...parameters);
  },
});
Object.assign(fs.promises, { statfs: () => Promise.resolve({ bsize: 1, bavail: freeBytes() }) });
require("node:module").syncBuiltinESMExports();
