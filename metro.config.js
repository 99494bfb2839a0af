const { getDefaultConfig } = require('expo/metro-config');

const trimIconFont = require('./scripts/trimIconFont');

module.exports = trimIconFont().then((trimmed) => {
  const config = getDefaultConfig(__dirname);

  // expo-sqlite runs as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');

  // A module runs when it is first used, so neither a launch nor the background task waits for
  // screens that it does not show.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // Development keeps the whole icon font, so that a new icon shows without a restart.
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    const smaller = !context.dev && trimmed[found.filePath ?? found.filePaths?.[0]];
    return smaller ? context.resolveRequest(context, smaller, platform) : found;
  };
  return config;
});
