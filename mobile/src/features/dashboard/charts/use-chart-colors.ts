import { useColors } from '@/ui/theme/use-colors';

/** The theme's amber is dark enough for text, and as a fill it would pass for the red beside it. */
const AMBER_FILL = '#D9820F';

export function useChartColors() {
  return { ...useColors(), warning: AMBER_FILL };
}
