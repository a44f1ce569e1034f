import { addDays } from '@allone/domain/calendar';
import { useState } from 'react';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { OptionSheet } from '@/ui/overlay/option-sheet';

import { useTemplates } from '../parts/use-templates';
import { weekdayName } from '../wording';
import { DayGrid } from './day-grid';

type Days = (string | null)[];

interface CycleEditorProps {
  days: Days;
  startsOn: string | undefined;
  help: string;
  error?: string;
  onChange: (days: Days) => void;
}

export function CycleEditor({ days, startsOn, help, error, onChange }: CycleEditorProps) {
  const { templates, describe } = useTemplates();
  const [editing, setEditing] = useState<number>();
  // Only a cycle of whole weeks keeps its days on the same weekdays.
  const labelOf = (index: number) =>
    startsOn && days.length % 7 === 0 ? weekdayName(addDays(startsOn, index)) : String(index + 1);

  return (
    <>
      {days.length > 0 && (
        <Group title={t('shifts.patterns.days')} footer={help}>
          <DayGrid
            days={days.map((templateId, index) => ({ label: labelOf(index), templateId }))}
            onPress={setEditing}
          />
        </Group>
      )}
      {error ? <NoticeBar tone="danger" message={error} /> : null}
      <OptionSheet
        open={editing !== undefined}
        onClose={() => setEditing(undefined)}
        title={t('shifts.patterns.dayNumber', { number: (editing ?? 0) + 1 })}
        options={[
          { value: '', label: t('shifts.dayOff') },
          ...templates.map((template) => ({
            value: template.id,
            label: template.name,
            detail: describe(template),
          })),
        ]}
        value={days[editing ?? 0] ?? ''}
        onSelect={(id) =>
          onChange(days.map((day, index) => (index === editing ? id || null : day)))
        }
      />
    </>
  );
}
