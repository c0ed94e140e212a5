const { getDefaultConfig } = require('expo/metro-config');

/** Returns Metro's configuration for the release project (this directory) or for `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    /[\\/](\.venv|\.mypy_cache|bench[\\/]node_modules)[\\/]/,
    new RegExp(`^${__dirname}/output/`),
  ];
  // A module is evaluated at its first use, which keeps most screens out of the app's start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Babel inlines these settings. Without them in the cache key, a build keeps an earlier build's URLs.
  config.cacheVersion += Object.entries(process.env)
    .filter(([name]) => /^EXPO_PUBLIC_\w+_URL$/.test(name))
    .sort()
    .join();
  return config;
}

module.exports = { createMetroConfig };
