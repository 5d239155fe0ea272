const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-webview',
];

/** Returns an override that forbids `files` to import from dev/ and from the `upperLayers` of src/. */
function restrictImports(files, upperLayers, { allowNativePackages = false } = {}) {
  const patterns = [
    { group: ['**/dev/**'], message: 'Production code must not import from dev/.' },
  ];
  if (upperLayers.length > 0) {
    patterns.push({
      group: upperLayers.map(layer => `**/../${layer}/**`),
      message:
        'Imports point from screens to components and hooks, then to api, store and services.',
      allowTypeImports: true,
    });
  }
  if (!allowNativePackages) {
    patterns.push({
      group: NATIVE_ONLY_PACKAGES,
      message: 'Native-only modules reach the app through useServices().',
      allowTypeImports: true,
    });
  }
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/NAME: the index adds 2 MB of bytecode.',
      allowTypeImports: true,
    },
  ];
  return {
    files,
    excludedFiles: ['*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/android', '/build', '/ios', '/server', '/src/api/generated'],
  overrides: [
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    { files: ['scripts/**', 'dev/**/*.js'], env: { node: true } },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/styles/**'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    restrictImports(['index.js', 'App.tsx', 'src/**'], []),
    restrictImports(['src/{components,hooks}/**'], ['screens']),
    restrictImports(['src/{api,store,styles,utils}/**'], ['screens', 'components', 'hooks']),
    restrictImports(['src/services/**'], ['screens', 'hooks'], { allowNativePackages: true }),
  ],
};
