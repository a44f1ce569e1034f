import { EVERYONE } from '@allone/domain/chat';
import type { Mention } from '@allone/domain/mentions';
import { matchesQuery } from '@allone/domain/search';
import { xorBy } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { PersonRow } from '@/features/staff';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Sheet } from '@/ui/overlay/sheet';
import { Row } from '@/ui/row';
import { SearchBar } from '@/ui/search-bar';

import { useMembers } from '../use-members';

interface Props {
  conversationId: string;
  /** With nobody if the sheet was closed. */
  onDone: (picked: Mention[]) => void;
}

/** A tap mentions one member. After "Several", taps tick them. */
export function MentionSheet({ conversationId, onDone }: Props) {
  const userId = useAccount().user.id;
  const members = useMembers(conversationId);
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<Mention[] | null>(null);

  const choiceOf = (mention: Mention) => ({
    chevron: false,
    checked: ticked?.some((other) => other.userId === mention.userId),
    onPress: () =>
      ticked ? setTicked(xorBy(ticked, [mention], (one) => one.userId)) : onDone([mention]),
  });
  const action = ticked
    ? { label: t('common.done'), onPress: () => onDone(ticked) }
    : { label: t('chat.several'), onPress: () => setTicked([]) };

  return (
    <Sheet open title={t('chat.mention')} onClose={() => onDone([])} action={action} scroll={false}>
      <SearchBar autoFocus value={search} onChange={setSearch} />
      {matchesQuery(t('chat.everyone'), search) && (
        <Row
          title={t('chat.everyone')}
          leading={<IconTile icon={Users} />}
          {...choiceOf(EVERYONE)}
        />
      )}
      <Loaded query={members}>
        {(all) => (
          <List
            items={all.filter(
              ({ id, fullName }) => id !== userId && matchesQuery(fullName, search),
            )}
            keyOf={(member) => member.id}
            renderItem={(member) => (
              <PersonRow
                person={member}
                {...choiceOf({ userId: member.id, name: member.fullName })}
              />
            )}
            empty={<EmptyState message={t('common.noMatches')} />}
            inset={68}
            rowHeight={64}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
