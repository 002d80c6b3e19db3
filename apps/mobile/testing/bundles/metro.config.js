// The app's own configuration, for building both phones' bundles in one process.
const config = require("../../metro.config");

module.exports = {
  ...config,
  maxWorkers: 1,
  transformerPath: require.resolve("./transformer"),
  transformer: { ...config.transformer, ownTransformerPath: config.transformerPath },
};
