import { t } from '@/text';

/** Whole metres for as long as they could decide a check-in, then kilometres. */
export function formatDistance(metres: number): string {
  if (metres < 2000) return t('units.metres', { metres: Math.ceil(metres).toLocaleString('en') });
  const kilometres = (metres / 1000).toLocaleString('en', { maximumFractionDigits: 1 });
  return t('units.kilometres', { kilometres });
}
