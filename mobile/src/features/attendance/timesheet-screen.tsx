import { periodBeside } from '@allone/domain/attendance';
import type { DateRange } from '@allone/domain/calendar';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { nameOf, useDepartments } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Chip, ChipBar } from '@/ui/chip';
import { ChoiceChip } from '@/ui/choice-chip';
import { NoticeBar } from '@/ui/notice-bar';
import { PeriodStepper } from '@/ui/period-stepper';
import { Screen } from '@/ui/screen';
import { YStack } from '@/ui/stack';
import { useContentWidth } from '@/ui/use-content-width';

import { PeriodSheet } from './timesheet/period-sheet';
import { DepartmentsTable, PeopleTable } from './timesheet/tables';
import { useExport } from './timesheet/use-export';
import { periodLabel, usePeriod } from './timesheet/use-period';

export function TimesheetScreen() {
  const period = usePeriod();
  const { today } = useCompanyTime();
  const [leadsTeam, administers] = [useCan('leadTeam'), useCan('administer')];
  const departments = useDepartments();
  const exporting = useExport();
  const [departmentId, setDepartmentId] = useState<string>();
  const [byDepartment, setByDepartment] = useState(false);
  const [choosingPeriod, setChoosingPeriod] = useState(false);
  const selection = { ...period, ...(departmentId && !byDepartment && { departmentId }) };
  const setPeriod = (other: DateRange) => router.setParams({ ...other });

  function showDepartment(id?: string) {
    setDepartmentId(id);
    setByDepartment(false);
  }

  const toolbar = (
    <>
      <PeriodStepper
        label={periodLabel(period)}
        onPrevious={() => setPeriod(periodBeside(period, -1))}
        onNext={period.to < today ? () => setPeriod(periodBeside(period, 1)) : undefined}
      />
      <ChipBar>
        <Chip
          menu
          label={t('attendance.timesheet.payPeriod')}
          onPress={() => setChoosingPeriod(true)}
        />
        {leadsTeam && (
          <>
            <Chip
              label={t('attendance.timesheet.byDepartment')}
              selected={byDepartment}
              onPress={() => setByDepartment(!byDepartment)}
            />
            <ChoiceChip
              title={t('attendance.timesheet.department')}
              allLabel={t('attendance.timesheet.allDepartments')}
              options={departments.options}
              value={selection.departmentId}
              onChange={showDepartment}
            />
          </>
        )}
      </ChipBar>
      {leadsTeam && <LockNotice period={period} />}
    </>
  );

  const footerWidth = useContentWidth('narrow');
  const footer = (
    <YStack width="100%" maxWidth={footerWidth} alignSelf="center">
      <ButtonRow>
        {administers && (
          <Button
            variant="quiet"
            icon={Lock}
            label={t('attendance.lock.open')}
            onPress={() => router.push({ pathname: '/attendance/lock', params: { ...period } })}
          />
        )}
        <Button
          icon={Download}
          label={t('attendance.timesheet.export')}
          busy={exporting.busy}
          onPress={() => exporting.start(selection)}
        />
      </ButtonRow>
    </YStack>
  );

  return (
    <Screen
      title={t('attendance.timesheet.title')}
      back="/more"
      width="full"
      scroll={false}
      toolbar={toolbar}
      footer={footer}
    >
      {byDepartment ? (
        <DepartmentsTable {...period} onOpen={showDepartment} />
      ) : (
        <PeopleTable {...selection} />
      )}
      <PeriodSheet
        open={choosingPeriod}
        period={period}
        onChoose={setPeriod}
        onClose={() => setChoosingPeriod(false)}
      />
    </Screen>
  );
}

function LockNotice({ period: { from, to } }: { period: DateRange }) {
  const { date } = useCompanyTime();
  const periods = useApiQuery('GET /attendance/periods').data?.items;
  const lock = periods?.find((other) => !other.reopened && other.from <= to && from <= other.to);
  if (!lock) return null;
  const facts = {
    period: periodLabel(lock),
    name: nameOf(lock.lockedBy),
    date: date(lock.lockedAt),
  };
  return <NoticeBar flush icon={Lock} message={t('attendance.lock.notice', facts)} />;
}
