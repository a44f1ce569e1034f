import { matchesQuery } from '@allone/domain/search';
import type { Slip } from '@allone/domain/staff';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';

import { t } from '@/text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { List } from '@/ui/list';
import { NoticeBar } from '@/ui/notice-bar';
import { confirm } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { YStack } from '@/ui/stack';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { SlipSheet } from './slip-sheet';
import { useSlips } from './use-slips';

const confirmLeaving = () =>
  confirm({
    title: t('staff.slips.leaveQuestion'),
    message: t('staff.slips.leaveHelp'),
    confirmLabel: t('staff.slips.leave'),
    danger: true,
  });

/** A screen of slips that were just issued, under a line that says what happened. */
export function IssuedSlips({ slips, outcome }: { slips: Slip[]; outcome: string }) {
  const { print } = useSlips();
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Slip>();
  const [printed, setPrinted] = useState(false);
  useLeaveGuard(!printed, confirmLeaving);
  const shown = search
    ? slips.filter((slip) =>
        matchesQuery(`${slip.fullName} ${slip.employeeCode} ${slip.department}`, search),
      )
    : slips;

  async function printShown() {
    if ((await print(shown)) && shown.length === slips.length) setPrinted(true);
  }

  const toolbar = (
    <>
      <YStack paddingHorizontal="$md" paddingBottom="$xs">
        <NoticeBar
          tone="brand"
          title={outcome}
          message={t('staff.slips.shownOnce', { count: slips.length })}
        />
      </YStack>
      <SearchBar value={search} onChange={setSearch} placeholder={t('staff.slips.search')} />
    </>
  );
  const footer = (
    <Button
      icon={Printer}
      label={t('staff.slips.print', { count: shown.length })}
      disabled={shown.length === 0}
      onPress={printShown}
    />
  );

  return (
    <Screen
      title={t('staff.slips.title')}
      back="/users"
      actions={[{ label: t('common.done'), onPress: () => goBack('/users') }]}
      toolbar={toolbar}
      footer={footer}
      scroll={false}
    >
      <List
        items={shown}
        keyOf={(slip) => slip.id}
        renderItem={(slip) => (
          <Row
            title={slip.fullName}
            subtitle={`${slip.employeeCode} · ${slip.department}`}
            onPress={() => setOpened(slip)}
          />
        )}
        empty={<EmptyState message={t('common.noMatches')} />}
      />
      {opened && <SlipSheet slip={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
