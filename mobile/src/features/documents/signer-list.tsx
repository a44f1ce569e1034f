import { MOST_SIGNERS } from '@allone/domain/documents';
import type { Person } from '@allone/domain/staff';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { PeopleSheet, PersonAvatar } from '@/features/staff';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';

interface SignerListProps {
  signers: Person[];
  onChange: (signers: Person[]) => void;
}

export function SignerList({ signers, onChange }: SignerListProps) {
  const [adding, setAdding] = useState(false);
  const without = (person: Person) => signers.filter(({ id }) => id !== person.id);

  function moveUp(person: Person, index: number) {
    const others = without(person);
    onChange([...others.slice(0, index - 1), person, ...others.slice(index - 1)]);
  }

  return (
    <>
      <Group title={t('documents.signersInOrder')} footer={t('documents.signersHint')} inset={68}>
        {signers.map((person, index) => (
          <Row
            key={person.id}
            leading={<PersonAvatar person={person} />}
            title={t('documents.place', { order: index + 1, name: person.fullName })}
            control={
              <>
                {index > 0 && (
                  <IconButton
                    icon={ArrowUp}
                    size={20}
                    label={t('documents.moveUp', { name: person.fullName })}
                    onPress={() => moveUp(person, index)}
                  />
                )}
                <IconButton
                  icon={X}
                  size={20}
                  label={t('documents.removeSigner', { name: person.fullName })}
                  onPress={() => onChange(without(person))}
                />
              </>
            }
          />
        ))}
        {signers.length < MOST_SIGNERS && (
          <Row
            icon={UserPlus}
            tone="brand"
            title={t('documents.addSigner')}
            onPress={() => setAdding(true)}
          />
        )}
      </Group>
      <PeopleSheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('documents.addSigner')}
        excludeIds={signers.map(({ id }) => id)}
        onSelect={(person: Person) => onChange([...signers, person])}
      />
    </>
  );
}
