// Used with `metro serve`, because `react-native start` asks api.github.com for updates.
const { mergeConfig } = require('@react-native/metro-config');

/**
 * A debug build loads its bundle only from a server that answers /status with this text.
 * @type {import('./middleware').Middleware}
 */
function servePackagerStatus(request, response, next) {
  if (request.url === '/status') {
    response.end('packager-status:running');
  } else {
    next();
  }
}

module.exports = mergeConfig(require('../../metro.config'), {
  server: { enhanceMiddleware: require('./middleware').prependMiddleware(servePackagerStatus) },
});
