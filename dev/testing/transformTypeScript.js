const { transformSync } = require('esbuild');

/** The Jest transformer of the node project. It compiles as tsx does, without Babel's start-up. */
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('x') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      supported: { 'dynamic-import': false },
    });
  },
};
