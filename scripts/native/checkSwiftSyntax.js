// Usage: node checkSwiftSyntax.js FILE...
const { readFileSync } = require('node:fs');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { reportError } = require('./reportError');

/** @typedef {import('@ast-grep/napi').SgNode} SyntaxNode */

/**
 * The parser represents a missing token as a zero-width leaf.
 * @param {SyntaxNode} node
 * @returns {SyntaxNode[]}
 */
function findErrorNodes(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

registerDynamicLanguage({ swift });

for (const path of process.argv.slice(2)) {
  for (const node of findErrorNodes(parse('swift', readFileSync(path, 'utf8')).root())) {
    const { line, column } = node.range().start;
    reportError(`${path}:${line + 1}:${column + 1}: syntax error`);
  }
}
