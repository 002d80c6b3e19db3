// The benchmark's floor: the app's own screens, with the files of this folder in place of their
// namesakes in data/.
const path = require("node:path");
const config = require("../../metro.config");

const twins = new Map(
  ["ops.ts", "rehearsal.ts", "views.ts"].map((name) => [
    path.join(__dirname, "../../data", name),
    path.join(__dirname, name),
  ]),
);

const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) => {
  const found = resolveRequest(context, name, platform);
  const twin = path.dirname(context.originModulePath) !== __dirname && twins.get(found.filePath);
  return twin ? { ...found, filePath: twin } : found;
};

module.exports = config;
