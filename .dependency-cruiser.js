const TESTS = "\\.(test|spec)\\.tsx?$";
const library = (...names) => `(^|/)node_modules/(${names.join("|")})/`;

// Lowest first. docs/architecture.md draws them.
const CORE_LAYERS = [
  ...["input", "engine", "notices", "people", "sign-in", "schedule", "attendance", "lists"],
  ...[
    "night",
    "money",
    "links",
    "keepers",
    "market",
    "chat",
    "overview",
    "rulebook",
    "sync",
    "upgrades",
    "service",
    "testing",
  ],
];
const inCore = (layers) => `^packages/core/src/(${layers.join("|")})(/|\\.ts$)`;

/** @type {import("dependency-cruiser").IConfiguration} */
export default {
  forbidden: [
    {
      name: "no-cycles",
      comment: "A cycle of types alone is harmless, since it is gone at run time.",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    ...CORE_LAYERS.slice(0, -1).map((layer, index) => ({
      name: `core-layers-${layer}`,
      comment: "A layer imports only from those below it, and affects those above by a reaction.",
      from: { path: inCore([layer]), pathNot: TESTS },
      to: { path: "^packages/core/", pathNot: inCore(CORE_LAYERS.slice(0, index + 1)) },
    })),
    {
      name: "sync-knows-no-topic",
      from: { path: inCore(["sync"]), pathNot: TESTS },
      to: { path: "^packages/core/", pathNot: inCore(["engine", "rulebook", "sync"]) },
    },
    {
      name: "no-circles-between-folders",
      comment: "Move what both need to a folder below them, or what composes them to overview.",
      scope: "folder",
      from: { path: "^apps/mobile/app/" },
      to: { circular: true },
    },
    {
      name: "roles-stay-apart",
      comment: "What both roles use belongs in app/shared.",
      from: { path: "^apps/mobile/app/(player|keeper|shared)/" },
      to: { path: "^apps/mobile/app/", pathNot: "^apps/mobile/app/($1|shared|sign-in)/" },
    },
    {
      name: "no-unresolved-imports",
      comment: "An import that cannot be followed would escape every other rule.",
      from: {},
      to: { couldNotResolve: true },
    },
    {
      name: "apps-stay-apart",
      from: { path: "^apps/([^/]+)/" },
      to: { path: "^(apps|bench|e2e|scripts)/", pathNot: "^apps/$1/" },
    },
    {
      name: "core-only-by-its-exports",
      comment: "Import @pelada/core, @pelada/core/towns or @pelada/core/testing.",
      from: { path: "^apps/" },
      to: { path: "^packages/core/", dependencyTypes: ["local", "aliased-tsconfig"] },
    },
    {
      name: "core-stands-alone",
      from: { path: "^packages/core/" },
      to: { path: "^(apps|bench|e2e|scripts)/" },
    },
    {
      name: "no-node-on-the-phone",
      from: {
        path: "^(packages/core/src|apps/mobile/(app|component|data|services))/",
        pathNot: TESTS,
      },
      to: { dependencyTypes: ["core"] },
    },
    {
      name: "core-is-pure",
      comment: "No screens, SQL or network in the rules.",
      from: { path: "^packages/core/" },
      to: {
        path: library(
          "(@types/)?react[^/]*",
          "expo[^/]*",
          "drizzle-orm",
          "(@types/)?pg",
          "@electric-sql",
          "sql\\.js",
          "fastify",
          "socket\\.io[^/]*",
        ),
      },
    },
    {
      name: "screens-use-hooks",
      comment: "Screens and components reach data through the hooks in data/.",
      from: { path: "^apps/mobile/(app|component)/", pathNot: TESTS },
      to: { path: library("expo-sqlite", "socket\\.io-client") },
    },
  ].map((rule) => ({ severity: "error", ...rule })),
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^apps/[^/]+/(dist|android|ios|\\.cache|\\.expo)/" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["module", "main", "types"],
    },
    skipAnalysisNotInRules: true,
  },
};
