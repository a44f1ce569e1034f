import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { Segmented } from '@/ui/segmented';
import { YStack } from '@/ui/stack';

export interface InboxFilter {
  reach: 'mine' | 'all';
  kind?: string;
}

export function InboxFilters({
  filter,
  onChange,
}: {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}) {
  const { reach } = filter;
  const counts = useApiQuery('GET /approvals/counts', { query: { reach } }, { keepPrevious: true });
  const kinds =
    counts.data?.items.filter(({ kind, count }) => count > 0 || kind === filter.kind) ?? [];

  return (
    <YStack paddingBottom="$xs">
      <Segmented
        label={t('approvals.reach')}
        options={[
          { value: 'mine', label: t('approvals.mine') },
          { value: 'all', label: t('approvals.all') },
        ]}
        value={reach}
        onChange={(chosen) => onChange({ reach: chosen })}
      />
      {kinds.length > 0 && (
        <ChipBar>
          <Chip
            label={t('approvals.everyKind')}
            selected={!filter.kind}
            onPress={() => onChange({ reach })}
          />
          {kinds.map(({ kind, kindLabel, count }) => (
            <Chip
              key={kind}
              label={t('approvals.kindWithCount', { kind: kindLabel, count })}
              selected={kind === filter.kind}
              onPress={() => onChange({ reach, kind })}
            />
          ))}
        </ChipBar>
      )}
    </YStack>
  );
}
