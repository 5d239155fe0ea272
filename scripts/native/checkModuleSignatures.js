// Usage: node checkModuleSignatures.js CODEGEN_DIRECTORY
// Checks that each method that codegen emits for src/specs is implemented with the same signature.
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { reportError } = require('./reportError');

/**
 * Concatenates the files under `directory` whose names end in `suffix`.
 * @param {string} directory
 * @param {string} suffix
 */
function readSources(directory, suffix) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(suffix))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

/** @param {string} source */
function removeFormatting(source) {
  return source.replace(/\s/g, '').replace(/,\)/g, ')');
}

/** @param {string} javaSpecs */
function listKotlinSignatures(javaSpecs) {
  return [...javaSpecs.matchAll(/abstract \w+ (\w+)\((.*)\);/g)].map(
    ([, name, parameters]) =>
      `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
}

/** @param {string} header */
function listObjectiveCSignatures(header) {
  const protocols = header.match(/@protocol[^]*?@end/g) ?? [];
  return protocols.join('\n').match(/^- \([^;]+/gm) ?? [];
}

/**
 * @param {string[]} signatures
 * @param {string} directory
 * @param {string} suffix
 */
function checkSignatures(signatures, directory, suffix) {
  if (signatures.length === 0) {
    reportError(`${directory}: codegen emitted no method signatures`);
  }
  const implementation = removeFormatting(readSources(directory, suffix));
  for (const signature of signatures) {
    if (!implementation.includes(removeFormatting(signature))) {
      reportError(`${directory}: no ${suffix} file implements ${signature}`);
    }
  }
}

const codegenDirectory = process.argv[2];
const javaSpecs = readdirSync('src/specs')
  .map(specFile => readSources(codegenDirectory, specFile.replace('.ts', 'Spec.java')))
  .join('\n');
const header = readSources(join(codegenDirectory, 'build/generated/ios'), 'SwoopSpecs.h');

checkSignatures(listKotlinSignatures(javaSpecs), 'android/app/src', '.kt');
checkSignatures(listObjectiveCSignatures(header), 'ios/Swoop', '.mm');
