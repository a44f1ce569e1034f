import path from 'node:path';
import { chainBetween } from './feature-graph.js';
import { isTest, placeOf, placeOfImport } from './places.js';

const messages = {
  otherWorkspace: 'Another workspace is imported by its package name, not by a path.',
  testSupport: 'Only tests may import test support.',
  composition: '"{{folder}}" puts the features together, so nothing below it may import it.',
  upward: '"{{folder}}" lies below the features and may not import one. Offer a registry instead.',
  notPublic: 'Use "{{feature}}" through its index.',
  cycle: 'This import closes a cycle between features: {{cycle}}.',
};

function isPublic(from, to) {
  if (to.entry === 'index') return true;
  if (to.workspace === 'domain') return to.entry === 'contract';
  // A route names its screen's own file, so that each screen is loaded when it is opened.
  return from.workspace === 'mobile' && from.folder === 'app' && /(screen|layout)$/.test(to.entry);
}

function faultOf({ root, file, from, to }) {
  const inTest = isTest(file) || from.folder === 'testing';
  if (to.workspace !== from.workspace) return inTest ? undefined : { messageId: 'otherWorkspace' };

  if (!inTest) {
    if (to.folder === 'testing') return { messageId: 'testSupport' };
    if (to.composes && !from.composes) return { messageId: 'composition', data: to };
    if (to.feature && !from.feature && !from.composes) return { messageId: 'upward', data: from };
  }

  if (!to.feature || to.feature === from.feature) return undefined;
  if (!isPublic(from, to)) return { messageId: 'notPublic', data: to };
  if (inTest || !from.feature) return undefined;

  const wayBack = chainBetween(root, from.workspace, to.feature, from.feature);
  return wayBack && { messageId: 'cycle', data: { cycle: [from.feature, ...wayBack].join(' → ') } };
}

/** Who may import whom. It goes by folder names alone, so a new feature needs no setting. */
export const boundaries = {
  meta: { type: 'problem', schema: [], messages },
  create(context) {
    const root = context.cwd;
    const file = path.relative(root, context.filename).replaceAll(path.sep, '/');
    const from = placeOf(file);
    if (!from) return {};

    function check({ source }) {
      if (typeof source?.value !== 'string') return;
      const to = placeOfImport(file, source.value);
      const fault = to && faultOf({ root, file, from, to });
      if (fault) context.report({ node: source, ...fault });
    }

    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': check,
    };
  },
};
