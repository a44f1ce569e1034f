export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const press = (page, name) => button(page, name).click();

export const field = (page, label) => page.getByLabel(label, { exact: true });

/** A dashboard tile that shows this count. */
export const tile = (page, label, count) => button(page, new RegExp(`^${label}: ${count}(,|$)`));
