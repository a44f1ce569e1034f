import { fold } from '@allone/domain/search';
import type { User } from '@allone/domain/staff';
import { usePathname } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState, type ReactElement } from 'react';

import { useSearchText } from '@/platform/use-search-text';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List, type ListRef } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { useOpenDetail } from '@/ui/split-view';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { PersonRow } from '../person-row';
import { useHeadcounts } from '../use-headcounts';
import { useDescribeJob, usePeople } from '../use-people';
import { LetterRail, letterOf, startOf } from './letter-rail';

const FEWEST_FOR_RAIL = 15;

interface DirectoryListProps {
  search: string;
  departmentId?: string;
  header?: ReactElement;
}

export function DirectoryList({ search, departmentId, header }: DirectoryListProps) {
  const list = useRef<ListRef>(null);
  // A letter beyond the loaded pages starts the list anew from there.
  const [jumpedTo, setJumpedTo] = useState('');
  const from = search ? '' : jumpedTo;
  const people = usePeople({ status: 'active', departmentId, from: from || undefined }, search);
  const searched = useSearchText(search);
  const headcounts = useHeadcounts();
  const lettered = !search && (headcounts.countIn(departmentId) ?? 0) >= FEWEST_FOR_RAIL;

  function jump(items: User[], letter: string) {
    const start = startOf(letter);
    const index = items.findIndex(({ fullName }) => fold(fullName) >= start);
    if (start < from || (index < 0 && people.hasNextPage)) setJumpedTo(start);
    else
      void list.current?.scrollToIndex({
        index: index < 0 ? items.length - 1 : index,
        animated: false,
      });
  }

  const backToTop = (
    <Row
      icon={ArrowUp}
      tone="neutral"
      title={t('staff.directory.fromTheTop')}
      chevron={false}
      onPress={() => setJumpedTo('')}
    />
  );

  const top = from ? backToTop : header;

  return (
    <Loaded query={people}>
      {(items) => (
        <XStack flex={1}>
          <List
            key={[from, searched].join()}
            ref={list}
            items={items}
            keyOf={(person) => person.id}
            renderItem={(person, index) => (
              <>
                {lettered && <LetterHeading person={person} previous={items[index - 1]} />}
                <Colleague person={person} />
              </>
            )}
            header={top && <YStack paddingBottom="$sm">{top}</YStack>}
            paging={people}
            onRefresh={people.refetch}
            countText={search ? undefined : headcounts.describe(departmentId)}
            inset={68}
            rowHeight={64}
            empty={
              <EmptyState message={t(search ? 'common.noMatches' : 'staff.directory.empty')} />
            }
          />
          {lettered && <LetterRail onSelect={(letter) => jump(items, letter)} />}
        </XStack>
      )}
    </Loaded>
  );
}

function LetterHeading({ person, previous }: { person: User; previous?: User }) {
  const letter = letterOf(person.fullName);
  if (previous && letterOf(previous.fullName) === letter) return null;
  return (
    <YStack backgroundColor="$surface" paddingLeft="$md" paddingTop="$md">
      <Text role="heading" aria-level={2} variant="detail" tone="secondary">
        {letter}
      </Text>
    </YStack>
  );
}

function Colleague({ person }: { person: User }) {
  const href = `/people/${person.id}` as const;
  const open = useOpenDetail();
  const describeJob = useDescribeJob();
  return (
    <PersonRow
      person={person}
      subtitle={describeJob(person)}
      selected={usePathname() === href}
      chevron={false}
      onPress={() => open(href)}
    />
  );
}
