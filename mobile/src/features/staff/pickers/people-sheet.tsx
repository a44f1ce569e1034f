import type { Person, User } from '@allone/domain/staff';
import { xorBy } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Sheet } from '@/ui/overlay/sheet';
import { SearchBar } from '@/ui/search-bar';

import { PersonRow } from '../person-row';
import { useDescribeJob, usePeople } from '../use-people';

export interface Candidates {
  /** Only the signed-in person and everyone below them. */
  teamOnly?: boolean;
  excludeIds?: readonly string[];
  /** Also lists people who have left, for those who may see them. */
  withLeavers?: boolean;
}

interface SheetProps extends Candidates {
  open: boolean;
  onClose: () => void;
  title: string;
}

interface OneProps extends SheetProps {
  multiple?: false;
  /** The id to tick. */
  value?: string | null;
  onSelect: (person: User) => void;
}

interface ManyProps extends SheetProps {
  multiple: true;
  /** Who is ticked when the sheet opens. */
  value?: readonly Person[];
  confirmLabel?: string;
  /** Gets the people in the order in which they were ticked. */
  onSelect: (people: Person[]) => void;
}

/** Picks one active colleague, or with `multiple` several. It closes itself after the choice. */
export function PeopleSheet(props: OneProps | ManyProps) {
  if (!props.open) return null;
  return props.multiple ? <PickMany {...props} /> : <PickOne {...props} />;
}

function PickOne({ title, onClose, value, onSelect, ...candidates }: OneProps) {
  return (
    <Sheet open title={title} onClose={onClose} scroll={false}>
      <CandidateList
        {...candidates}
        role="radio"
        isChosen={(person) => person.id === value}
        onPress={(person) => {
          onClose();
          onSelect(person);
        }}
      />
    </Sheet>
  );
}

function PickMany({
  title,
  onClose,
  value = [],
  confirmLabel,
  onSelect,
  ...candidates
}: ManyProps) {
  const [chosen, setChosen] = useState([...value]);
  const toggle = (person: Person) => setChosen((now) => xorBy(now, [person], ({ id }) => id));
  const dirty = xorBy(chosen, value, ({ id }) => id).length > 0;
  const confirm = {
    label: confirmLabel ?? t('common.done'),
    disabled: chosen.length === 0 && value.length === 0,
    onPress() {
      onClose();
      onSelect(chosen);
    },
  };

  return (
    <Sheet open title={title} onClose={onClose} action={confirm} dirty={dirty} scroll={false}>
      <CandidateList
        {...candidates}
        role="checkbox"
        isChosen={(person) => chosen.some(({ id }) => id === person.id)}
        onPress={toggle}
      >
        {chosen.length > 0 && (
          <ChipBar>
            {chosen.map((person) => (
              <Chip
                key={person.id}
                selected
                icon={X}
                label={person.fullName}
                onPress={() => toggle(person)}
              />
            ))}
          </ChipBar>
        )}
      </CandidateList>
    </Sheet>
  );
}

interface CandidateListProps extends Candidates {
  role: 'radio' | 'checkbox';
  isChosen: (person: User) => boolean;
  onPress: (person: User) => void;
  children?: ReactNode;
}

function CandidateList(props: CandidateListProps) {
  const { teamOnly, withLeavers, excludeIds = [], role, isChosen, onPress } = props;
  const [search, setSearch] = useState('');
  const status = withLeavers ? undefined : 'active';
  const people = usePeople({ status, team: teamOnly || undefined }, search);
  const describeJob = useDescribeJob();

  return (
    <>
      <SearchBar value={search} onChange={setSearch} placeholder={t('staff.search')} />
      {props.children}
      <Loaded query={people}>
        {(items) => (
          <List
            items={items.filter(({ id }) => !excludeIds.includes(id))}
            keyOf={(person) => person.id}
            renderItem={(person) => (
              <PersonRow
                person={person}
                subtitle={describeJob(person)}
                role={role}
                checked={isChosen(person)}
                onPress={() => onPress(person)}
              />
            )}
            paging={people}
            inset={68}
            rowHeight={64}
            empty={<EmptyState message={t(search ? 'common.noMatches' : 'common.noOptions')} />}
          />
        )}
      </Loaded>
    </>
  );
}
