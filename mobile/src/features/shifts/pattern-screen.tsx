import { addDays, datesIn } from '@allone/domain/calendar';
import { cycleDayOn, type ShiftPattern } from '@allone/domain/shifts';
import { router, useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { useDepartments } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { confirm } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { useShiftWrite } from './parts/use-shift-write';
import { DayGrid } from './patterns/day-grid';
import { describePattern } from './patterns/describe-pattern';
import { EditPatternSheet } from './patterns/edit-pattern-sheet';
import { MembersSheet } from './patterns/members-sheet';
import { weekdayName } from './wording';

export function PatternScreen() {
  return (
    <Requires ability="administer">
      <Pattern />
    </Requires>
  );
}

const isInUse = ({ crewSizes, departmentIds }: ShiftPattern) =>
  crewSizes.some((size) => size > 0) || departmentIds.length > 0;

function Pattern() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /shifts/patterns/:id', { params: { id } });
  const [sheet, setSheet] = useState<'edit' | 'assign' | 'unassign'>();
  const close = () => setSheet(undefined);

  return (
    <Screen
      title={query.data?.name ?? t('shifts.patterns.pattern')}
      back="/shifts/patterns"
      actions={[
        { label: t('common.edit'), disabled: !query.data, onPress: () => setSheet('edit') },
      ]}
      footer={
        query.data && (
          <Button label={t('shifts.patterns.assign')} onPress={() => setSheet('assign')} />
        )
      }
    >
      <Loaded query={query}>
        {(pattern) => (
          <>
            {!isInUse(pattern) && <NoticeBar flush message={t('shifts.patterns.unused')} />}
            <Overview pattern={pattern} />
            <Group>
              <Row
                title={t('shifts.patterns.seeRoster')}
                onPress={() => router.push('/shifts/roster')}
              />
              {isInUse(pattern) && (
                <Row title={t('shifts.patterns.unassign')} onPress={() => setSheet('unassign')} />
              )}
              <EndRow pattern={pattern} />
            </Group>
            {sheet === 'edit' && <EditPatternSheet pattern={pattern} onClose={close} />}
            {sheet && sheet !== 'edit' && (
              <MembersSheet pattern={pattern} action={sheet} onClose={close} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Overview({ pattern }: { pattern: ShiftPattern }) {
  const { today } = useCompanyTime();
  const { nameOf } = useDepartments();
  const dates = datesIn({ from: addDays(today, 1), to: addDays(today, 7) });
  const departments = pattern.departmentIds.map(nameOf).join(', ');

  return (
    <>
      <Group footer={departments ? t('shifts.patterns.departmentsHelp') : undefined}>
        <Row icon={Repeat} tone="brand" title={describePattern(pattern)} />
        {departments !== '' && <Row title={t('shifts.patterns.departments')} value={departments} />}
      </Group>
      {pattern.crewSizes.map((count, index) => {
        const crew = pattern.crews > 1 && t('shifts.patterns.crewNumber', { number: index + 1 });
        const who = dotted(crew, t('shifts.patterns.people', { count }));
        return (
          <Group key={index} title={t('shifts.patterns.nextDays', { who })}>
            <DayGrid
              days={dates.map((date) => ({
                label: weekdayName(date),
                templateId: cycleDayOn(pattern, index + 1, date),
              }))}
            />
          </Group>
        );
      })}
    </>
  );
}

function EndRow({ pattern: { id, name } }: { pattern: ShiftPattern }) {
  const end = useShiftWrite('DELETE /shifts/patterns/:id');

  async function askToEnd() {
    const confirmed = await confirm({
      title: t('shifts.patterns.endQuestion', { name }),
      message: t('shifts.patterns.endHelp'),
      confirmLabel: t('shifts.patterns.endConfirm'),
      danger: true,
    });
    if (confirmed)
      end.mutate({ params: { id } }, { onSuccess: () => router.dismissTo('/shifts/patterns') });
  }

  return (
    <Row danger title={t('shifts.patterns.end')} disabled={end.isPending} onPress={askToEnd} />
  );
}
