import { join, relative } from "node:path";
import type { Part } from "./parts";
import { ROOT, tool } from "./workspace";

const WORKSPACES = ["apps/mobile", "apps/server", "packages/core"];
const SCRIPTS = ".";
/** The native compiler, which is several times faster. ESLint still needs the JavaScript one. */
const TSC = "node_modules/@typescript/native/bin/tsc";

function eslint(paths: string[]): Part {
  const options = ["--max-warnings=0", "--no-warn-ignored", "--no-error-on-unmatched-pattern"];
  return { name: "ESLint", run: () => tool`eslint ${options} ${paths}` };
}

function prettier(paths: string[]): Part {
  return { name: "Prettier", run: () => tool`prettier --check --cache --ignore-unknown ${paths}` };
}

function types(project: string): Part {
  return {
    name: `Types: ${project === SCRIPTS ? "scripts, e2e, bench" : project}`,
    run: () => tool`node ${TSC} --project ${project} --checkers 1`,
  };
}

export const ESLINT = eslint(["."]);

export const SHORT_CHECKS: Part[] = [
  ...[...WORKSPACES, SCRIPTS].map(types),
  { name: "knip", run: () => tool`knip --no-progress` },
  { name: "dependency-cruiser", run: () => tool`depcruise apps packages scripts e2e bench` },
  prettier(["."]),
];

/** Lint and format for these files or folders, and the types of the projects that hold them. */
export function checksOf(paths: string[]): Part[] {
  const projects = paths.flatMap((path) => {
    const folder = join(relative(ROOT, path), "/");
    const touched = WORKSPACES.filter((workspace) => {
      const home = join(workspace, "/");
      return folder.startsWith(home) || home.startsWith(folder);
    });
    return touched.length > 0 ? touched : [SCRIPTS];
  });
  return [eslint(paths), ...[...new Set(projects)].map(types), prettier(paths)];
}
