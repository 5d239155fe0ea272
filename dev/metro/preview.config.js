const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const { prependMiddleware } = require('./middleware');

const PAGE_PATH = path.join(__dirname, '../preview/index.html');
const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');
const { API_PORT = '8080', PREVIEW_ENTRY = 'index.preview' } = process.env;

const fontFileNames = fs.readdirSync(FONT_DIRECTORY).filter(name => name.endsWith('.ttf'));

function renderPage() {
  const fontFaces = fontFileNames.map(
    name =>
      `@font-face { font-family: ${path.parse(name).name}; font-weight: 100 900; src: url(/fonts/${name}); }`,
  );
  return fs
    .readFileSync(PAGE_PATH, 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replace('API_PORT', API_PORT)
    .replace('PREVIEW_ENTRY', PREVIEW_ENTRY);
}

/**
 * Every page path serves the app, so /clusters/1 acts as the deep link swoop://clusters/1.
 * @type {import('./middleware').Middleware}
 */
function servePageAndFonts(request, response, next) {
  const fontFileName = fontFileNames.find(name => request.url === `/fonts/${name}`);
  if (fontFileName) {
    response.setHeader('Content-Type', 'font/ttf');
    fs.createReadStream(path.join(FONT_DIRECTORY, fontFileName)).pipe(response);
  } else if (request.headers.accept?.includes('text/html')) {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage());
  } else {
    next();
  }
}

module.exports = mergeConfig(require('../../metro.config'), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: prependMiddleware(servePageAndFonts) },
});
