import { addDays } from '@allone/domain/calendar';
import { range } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { NoticeBar } from '@/ui/notice-bar';
import { OptionSheet } from '@/ui/overlay/option-sheet';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { TemplateChecklist } from '../parts/template-checklist';
import { useTemplates } from '../parts/use-templates';
import { weekdayName } from '../wording';
import { DayGrid } from './day-grid';

type Days = (string | null)[];

const LONGEST_RUN = 14;

/** Lays a cycle out: each chosen shift for some days, and then some days off. */
export function CycleBuilder({ onBuild }: { onBuild: (days: Days, shiftCount: number) => void }) {
  const [recipe, setRecipe] = useState({ templateIds: [] as string[], daysOn: 5, daysOff: 2 });

  function change(part: Partial<typeof recipe>) {
    const { templateIds, daysOn, daysOff } = { ...recipe, ...part };
    setRecipe({ templateIds, daysOn, daysOff });
    const days = templateIds.flatMap((id) =>
      range(daysOn + daysOff).map((day) => (day < daysOn ? id : null)),
    );
    onBuild(days, templateIds.length);
  }

  return (
    <>
      <TemplateChecklist
        value={recipe.templateIds}
        onChange={(templateIds) => change({ templateIds })}
        help={t('shifts.patterns.shiftsHelp')}
      />
      <Group>
        <Counter
          label={t('shifts.patterns.daysOn')}
          value={recipe.daysOn}
          least={1}
          onChange={(daysOn) => change({ daysOn })}
        />
        <Counter
          label={t('shifts.patterns.daysOff')}
          value={recipe.daysOff}
          least={0}
          onChange={(daysOff) => change({ daysOff })}
        />
      </Group>
    </>
  );
}

interface CounterProps {
  label: string;
  value: number;
  least: number;
  onChange: (value: number) => void;
}

function Counter({ label, value, least, onChange }: CounterProps) {
  return (
    <Row
      title={label}
      control={
        <>
          <IconButton
            icon={Minus}
            size={20}
            label={t('shifts.patterns.fewer', { label })}
            disabled={value <= least}
            onPress={() => onChange(value - 1)}
          />
          <Text aria-live="polite">{value}</Text>
          <IconButton
            icon={Plus}
            size={20}
            label={t('shifts.patterns.more', { label })}
            disabled={value >= LONGEST_RUN}
            onPress={() => onChange(value + 1)}
          />
        </>
      }
    />
  );
}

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
