/**
 * `null` for nothing and `NaN` for what is no number, which a schema then refuses. A comma is a
 * decimal mark, as on many keypads; in a whole number it is refused, so "1,000" never reads as 1.
 */
export function parseNumber(text: string, decimal: boolean): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  const shape = decimal ? /^-?\d*[.,]?\d*$/ : /^-?\d+$/;
  return shape.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}
