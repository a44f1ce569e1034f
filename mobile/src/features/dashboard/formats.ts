export const formatCount = (count: number) => count.toLocaleString('en');

export const formatPercent = (percent: number | null) => (percent === null ? '–' : `${percent}%`);

/** Facts on one line, leaving out those that are missing. */
export const inLine = (...facts: (string | false | null | undefined)[]) =>
  [...new Set(facts.filter(Boolean))].join(' · ');
