const { transformSync } = require('esbuild');

/** Converts a plain ES module to CommonJS. It replaces Babel for three, whose 2 MB take Babel many seconds. */
module.exports = {
  process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }),
};
