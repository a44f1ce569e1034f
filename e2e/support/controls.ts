export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** A dashboard tile that shows this count. */
export const tile = (page, label, count) => button(page, new RegExp(`^${label}: ${count}(,|$)`));
