const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Playwright deletes and recreates this directory while Metro watches the project.
  resolver: { blockList: [/[/\\]test-results[/\\]/] },
  // The default is an absolute path, which gives each checkout its own transform cache.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
});
