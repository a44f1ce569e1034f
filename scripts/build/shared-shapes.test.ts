import { expect, test } from 'vitest';
import { withSharedShapes } from './shared-shapes';

test('objects that begin with a spread name their prototype, and keep their value', () => {
  const code = `
    const row = { id: 1, text: '{ ...row, id: 2 }' };
    const { ...copy } = row;
    return [{ ...row }, { id: 3, ...row }, { ...copy, id: 4, inner: { ...row, /* more */ id: 5 } }];`;
  const changed = withSharedShapes(code);

  expect(changed.match(/__proto__/g)).toHaveLength(2);
  expect(new Function(changed)()).toStrictEqual(new Function(code)());
});
