/** Facts on one line, leaving out those that are missing or said already. */
export function dotted(...facts: (string | 0 | false | null | undefined)[]): string {
  return [...new Set(facts.filter(Boolean))].join(' · ');
}
