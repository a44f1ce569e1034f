import ts from 'typescript';

/**
 * On Node 20, `{ ...row, extra }` gives every object that it makes a hidden class of its own, so
 * making, reading and keeping such objects costs several times as much. Naming the prototype
 * first changes nothing else, and lets them share one.
 */
export function withSharedShapes(code: string): string {
  const starts: number[] = [];
  function visit(node: ts.Node) {
    const [first, second] = ts.isObjectLiteralExpression(node) ? node.properties : [];
    if (first && second && ts.isSpreadAssignment(first)) starts.push(first.pos);
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile('chunk.js', code, ts.ScriptTarget.Latest));

  return [0, ...starts]
    .map((start, index) => code.slice(start, starts[index]))
    .join(' __proto__: Object.prototype,');
}
