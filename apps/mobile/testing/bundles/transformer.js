// Metro transpiles each of three thousand files once for iOS and again for Android. The results
// differ only where the platform is inlined, so every other file is transpiled once.
const SOURCE = /\.[cm]?[jt]sx?$/;
const INLINES_PLATFORM = /Platform|EXPO_OS/;

const results = new Map();

exports.transform = async (config, projectRoot, file, source, options) => {
  const transform = () =>
    require(config.ownTransformerPath).transform(config, projectRoot, file, source, options);
  if (!SOURCE.test(file) || INLINES_PLATFORM.test(source.toString())) return transform();
  const key = JSON.stringify([file, { ...options, platform: null }]);
  if (!results.has(key)) results.set(key, transform());
  return structuredClone(await results.get(key));
};
