export const formatCount = (count: number) => count.toLocaleString('en');

export const formatPercent = (percent: number | null) => (percent === null ? '–' : `${percent}%`);
