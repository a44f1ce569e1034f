import { t } from '.';

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const missing = jest.replaceProperty(global, 'Intl', {});
  const texts = [0, 1, 2].map((count) => t('common.newItems', { count }));
  missing.restore();

  expect(texts).toEqual(['0 new items', '1 new item', '2 new items']);
});

test('what people typed is inserted as it is', () => {
  expect(t('common.pageTitle', { title: 'R&D <b> $t(common.back)' })).toBe(
    'R&D <b> $t(common.back) · AllOne',
  );
});
