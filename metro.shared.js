const { getDefaultConfig } = require('expo/metro-config');

/** One configuration for the three project roots: the app, `dev/` and `watch/`. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // SQLite runs as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  // A module is evaluated at its first use, so launch does not pay for the FIT profile or the ciphers.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
