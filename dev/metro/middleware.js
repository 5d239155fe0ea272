/**
 * @callback Middleware
 * @param {import('node:http').IncomingMessage} request
 * @param {import('node:http').ServerResponse} response
 * @param {() => void} next
 * @returns {void}
 */

/**
 * Returns a value for Metro's `server.enhanceMiddleware` that runs `middleware` before Metro's own.
 * @param {Middleware} middleware
 * @returns {(metroMiddleware: Middleware) => Middleware}
 */
function prependMiddleware(middleware) {
  return metroMiddleware => (request, response, next) =>
    middleware(request, response, () => metroMiddleware(request, response, next));
}

module.exports = { prependMiddleware };
