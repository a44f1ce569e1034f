import { MOST_ROWS_REPORTED, type ImportedRow, type ImportReport } from '@allone/domain/staff';
import { useState } from 'react';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { List } from '@/ui/list';
import { NoticeBar } from '@/ui/notice-bar';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';
import { StatGrid, StatTile } from '@/ui/stat-tile';

const listed = ['refused', 'created', 'changed'] as const;
type Outcome = (typeof listed)[number];

const tones = { refused: 'danger', created: 'brand', changed: 'info' } as const;
const MOST_NAMED = 20;

export function ImportPreview({ report, fileName }: { report: ImportReport; fileName: string }) {
  const { counts, newDepartments, ignoredColumns } = report;
  const [shown, setShown] = useState(listed.find((outcome) => counts[outcome] > 0));

  const header = (
    <YStack gap="$sm" paddingBottom="$sm">
      <Group title={fileName}>
        <StatGrid minTileWidth={150}>
          {listed.map((outcome) => (
            <StatTile
              key={outcome}
              label={t(`staff.import.counts.${outcome}`)}
              value={counts[outcome]}
              tone={counts[outcome] > 0 ? tones[outcome] : undefined}
              selected={outcome === shown && outcome !== 'refused'}
              onPress={counts[outcome] > 0 ? () => setShown(outcome) : undefined}
            />
          ))}
          <StatTile label={t('staff.import.counts.unchanged')} value={counts.unchanged} />
        </StatGrid>
      </Group>
      {counts.refused > 0 && (
        <NoticeBar
          flush
          tone="danger"
          message={t('staff.import.correct', { count: counts.refused })}
        />
      )}
      {!shown && <NoticeBar flush tone="brand" message={t('staff.import.nothingToDo')} />}
      {ignoredColumns.length > 0 && (
        <NoticeBar
          flush
          tone="warning"
          title={t('staff.import.ignoredColumns', { count: ignoredColumns.length })}
          message={nameSome(ignoredColumns)}
        />
      )}
      {shown !== 'refused' && newDepartments.length > 0 && (
        <NoticeBar
          flush
          title={t('staff.import.newDepartments', { count: newDepartments.length })}
          message={nameSome(newDepartments)}
        />
      )}
    </YStack>
  );

  const isCut = shown && counts[shown] > MOST_ROWS_REPORTED;
  return (
    <List
      items={shown ? linesOf(report, shown) : []}
      keyOf={(line) => line.key}
      renderItem={({ title, subtitle }) => <Row title={title} subtitle={subtitle} />}
      header={header}
      countText={isCut ? t('staff.import.onlyFirst', { count: MOST_ROWS_REPORTED }) : undefined}
      rowHeight={80}
    />
  );
}

function nameSome(names: string[]) {
  const more = names.length - MOST_NAMED;
  return [
    ...names.slice(0, MOST_NAMED),
    ...(more > 0 ? [t('staff.andMore', { count: more })] : []),
  ].join(', ');
}

function linesOf(report: ImportReport, outcome: Outcome) {
  if (outcome === 'refused') {
    return report.problems.map(({ row, column, message }, index) => ({
      key: `problem ${index}`,
      title: t('staff.import.place', { row, name: column }),
      subtitle: message,
    }));
  }
  const describe = ({ column, before, after }: ImportedRow['values'][number]) =>
    outcome === 'created'
      ? `${column}: ${after}`
      : `${column}: ${t('audit.change', { before: before ?? t('audit.nothing'), after })}`;
  return report[outcome].map(({ row, fullName, values }) => ({
    key: `row ${row}`,
    title: t('staff.import.place', { row, name: fullName }),
    subtitle: values.map(describe).join(outcome === 'created' ? ' · ' : '\n'),
  }));
}
