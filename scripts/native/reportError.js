/**
 * Prints `message` and sets a failing exit code, so that one run reports every error.
 * @param {string} message
 */
function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

module.exports = { reportError };
