// Builds the release JavaScript for both platforms and compiles it to Hermes bytecode, without the
// Android or Apple SDK. Fails when a bundle contains dev/ code or exceeds MAX_BYTECODE_BYTES.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_DIRECTORY = path.resolve('dev') + path.sep;
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** @param {string} platform */
function buildRelease(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  // The flags match those that React Native's Gradle plugin passes in a release build.
  const bundleFlags = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ];
  const hermesFlags = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  execFileSync('npx', ['react-native', 'bundle', ...bundleFlags], { stdio: 'inherit' });
  execFileSync(HERMESC_PATH, [...hermesFlags, bundlePath], { stdio: 'inherit' });

  /** @type {{ sources: string[] }} */
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return { modulePaths: sourceMap.sources, bytecodeBytes: fs.statSync(bytecodePath).size };
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const { modulePaths, bytecodeBytes } = buildRelease(platform);
  const devModulePaths = modulePaths.filter(modulePath => modulePath.startsWith(DEV_DIRECTORY));
  if (devModulePaths.length > 0) {
    throw new Error(`${platform} bundle contains dev modules: ${devModulePaths.join(', ')}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${modulePaths.length} modules, ${bytecodeBytes} bytes of bytecode`);
}
