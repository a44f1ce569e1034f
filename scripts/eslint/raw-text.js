import ts from 'typescript';

/** A component that takes text has a name that ends in Text. A browser's own elements all do. */
const holdsText = (name) => /Text$|^[a-z]+$/.test(name);

/** Whether React would draw a value of this type as text. What takes any node is not judged. */
function canBeText(type) {
  const parts = type.isUnion() ? type.types : [type];
  // Only a ReactNode can be a bigint here, and that part outlasts `node && <View />`.
  if (parts.some((part) => part.flags & ts.TypeFlags.BigIntLike)) return false;
  const textLike = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;
  return parts.some((part) => part.flags & textLike && part.value !== '');
}

/** A phone throws for text outside a Text, where a browser shows it. */
export const rawText = {
  meta: { type: 'problem', messages: { raw: 'Text outside a Text crashes a phone.' }, schema: [] },
  create(context) {
    const { sourceCode } = context;

    const report = (node) => context.report({ node, messageId: 'raw' });

    function isInText(node) {
      const element = sourceCode.getAncestors(node).findLast(({ type }) => type === 'JSXElement');
      return element && holdsText(sourceCode.getText(element.openingElement.name));
    }

    return {
      JSXText(node) {
        // JSX drops blank text only if it spans lines.
        if (!/^\s*\n\s*$/.test(node.value) && !isInText(node)) report(node);
      },
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'({ expression }) {
        if (expression.type === 'JSXEmptyExpression' || isInText(expression)) return;
        const type = sourceCode.parserServices.getTypeAtLocation(expression);
        if (canBeText(type)) report(expression);
      },
    };
  },
};
