const LICENCE = /@license|^\/\*!/;

/** Oxc, which takes a hundredth of the time that Metro's own Terser does. It writes no source map. */
module.exports = async function minify({ filename, code: source }) {
  const { minifySync } = await import('rolldown/utils');
  const { code, errors } = minifySync('module.js', source, { compress: { target: 'es2020' } });
  if (errors.length > 0) throw new Error(`${filename}: ${errors[0].message}`);

  // Oxc drops every comment, and these must stay with the code.
  const notices = source.match(/\/\*[^]*?\*\//g)?.filter((comment) => LICENCE.test(comment)) ?? [];
  return { code: notices.join('') + code };
};
