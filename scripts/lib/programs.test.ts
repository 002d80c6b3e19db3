import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { BROWSERS, requireProgram } from "./programs";

// A Debian whose only programs are those in one folder.
let bin: string;
vi.mock("node:fs", async (original) => {
  const fs = await original();
  return { ...fs, existsSync: (path) => path === "/etc/debian_version" || fs.existsSync(path) };
});
vi.mock("./other-browsers", async (original) => ({
  ...(await original()),
  WEBKIT_RUNS_HERE: true,
}));
vi.mock("which", async (original) => {
  const { sync } = (await original()).default;
  // A Mac's browsers are looked for by their whole paths.
  return {
    default: { sync: (name, options) => (name.includes("/") ? null : sync(name, options)) },
  };
});

function addProgram(name: string, script = "") {
  writeFileSync(join(bin, name), `#!/bin/sh\n${script}`);
  chmodSync(join(bin, name), 0o755);
}

/** Notes each call, and leaves the programs that Debian's packages hold. */
const APT_GET = `cd "\${0%/*}"; echo "$*" >> calls
for package; do
  case $package in
    chromium-headless-shell | firefox-esr) /bin/cp apt-get $package ;;
    webkit2gtk-driver) /bin/cp apt-get WebKitWebDriver ;;
    xvfb) /bin/cp apt-get Xvfb ;;
  esac
done`;

const calls = () => readFileSync(join(bin, "calls"), "utf8").split("\n").filter(Boolean);

beforeEach(() => {
  bin = mkdtempSync(join(tmpdir(), "pelada-programs-"));
  writeFileSync(join(bin, "calls"), "");
  addProgram("apt-get", APT_GET);
  vi.stubEnv("PATH", bin).stubEnv("CHROMIUM_PATH", "").stubEnv("FIREFOX_PATH", "");
  vi.spyOn(process, "getuid").mockReturnValue(0);
  vi.spyOn(console, "log").mockReturnValue();
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(bin, { recursive: true });
});

test("root gets every missing browser from one install, and none the next time", async () => {
  await requireProgram(...BROWSERS);
  await requireProgram(...BROWSERS);
  expect(calls()).toEqual([
    "update",
    "install --yes --no-install-recommends chromium-headless-shell firefox-esr webkit2gtk-driver xvfb",
  ]);
});

test("anyone else is told how to get each one that is missing", async () => {
  vi.spyOn(process, "getuid").mockReturnValue(1000);
  addProgram("google-chrome");
  await expect(requireProgram(...BROWSERS)).rejects.toThrow(/^Firefox was not.*\nWebKit was not/);
  expect(calls()).toEqual([]);
});

test("an install that fails shows why, and what to do instead", async () => {
  addProgram("apt-get", "echo E: Unable to locate package; exit 100");
  await expect(requireProgram("Firefox")).rejects.toThrow(/^E: Unable.*\nFirefox.*FIREFOX_PATH/);
});
