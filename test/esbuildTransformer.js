const { transformSync } = require('esbuild');

/** Converts a plain ES module to CommonJS for Jest. Babel needs half a minute for three alone. */
module.exports = { process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }) };
