const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/** Flow, native component specs, hoisted mocks and DOM components. */
const NEEDS_BABEL = /@flow|codegenNative|jest\.mock\(|^'use dom'/m;

const VERSION = esbuild.version + readFileSync(require.resolve('./jest-transform'), 'utf8');

/** Only a file that names `EXPO_OS` comes out differently for Android and iOS. */
const forBothPlatforms = new Map();

/** Babel would take most of a cold run, so it gets only the files that esbuild cannot compile. */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  });

  function compile(source, file, options) {
    if (NEEDS_BABEL.test(source)) return babel.process(source, file, options);
    const { code, map } = esbuild.transformSync(source, {
      // Named .mjs, a file would get Node's kind of default import and not Metro's.
      sourcefile: file.replace(/\.mjs$/, '.js'),
      sourcemap: !file.includes('node_modules'),
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[extname(file)] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code, map: map || undefined };
  }

  return {
    getCacheKey(source, file, options) {
      if (NEEDS_BABEL.test(source)) return babel.getCacheKey(source, file, options);
      return createHash('sha1').update([VERSION, file, source].join('\0')).digest('hex');
    },

    process(source, file, options) {
      if (source.includes('EXPO_OS')) return compile(source, file, options);
      const key = `${file} ${source}`;
      if (!forBothPlatforms.has(key)) forBothPlatforms.set(key, compile(source, file, options));
      return forBothPlatforms.get(key);
    },
  };
};
