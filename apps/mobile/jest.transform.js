// Transpiling React Native and its libraries is most of a first run, so this does less of it.
const { existsSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { createTransformer } = require("babel-jest");

const THIS_FILE = readFileSync(__filename, "utf8");
/** These declare hooks and mocks as they load, so their imports cannot wait. */
const TEST_CODE = /\.test\.tsx?$|[/\\]mobile[/\\]testing[/\\]/;

const presets = (lazyImports) => [
  ["babel-preset-expo", { jsxImportSource: "nativewind", lazyImports }],
];
const EAGER = presets(false);
// As in the app's bundles, a module runs when it is first used. Most are never used.
const LAZY = presets(() => true);

exports.createTransformer = ({ platform }) => {
  // Outside production only EXPO_OS is inlined, so iOS and Android share every other file's result.
  const platformOf = (source) => (source.includes("EXPO_OS") ? platform : undefined);
  const babelFor = (source, path) =>
    createTransformer({
      caller: { name: "metro", bundler: "jest", engine: "hermes", platform: platformOf(source) },
      presets: TEST_CODE.test(path) ? EAGER : LAZY,
    });
  const getCacheKey = (source, path, options) =>
    babelFor(source, path).getCacheKey(source, path, {
      ...options,
      configString: `${THIS_FILE}${platformOf(source)}`,
    });

  return {
    canInstrument: true,
    getCacheKey,
    // Jest keeps a cache for each project, so the shared one sits beside them.
    process(source, path, options) {
      const kept = join(
        options.config.cacheDirectory,
        `both-${getCacheKey(source, path, options)}`,
      );
      if (existsSync(kept)) return JSON.parse(readFileSync(kept, "utf8"));
      const { code, map } = babelFor(source, path).process(source, path, options);
      // Another worker must never read half a file.
      writeFileSync(`${kept}.${process.pid}`, JSON.stringify({ code, map }));
      renameSync(`${kept}.${process.pid}`, kept);
      return { code, map };
    },
  };
};
