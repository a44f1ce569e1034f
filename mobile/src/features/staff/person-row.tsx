import type { Person } from '@allone/domain/staff';
import type { ComponentProps } from 'react';

import { useMediaSource } from '@/features/media';
import { t } from '@/text';
import { Avatar } from '@/ui/avatar';
import { Row } from '@/ui/row';

/** A name as it stands beside a record. Leavers keep their history, marked as left. */
export function nameOf({ fullName, status }: Pick<Person, 'fullName' | 'status'>) {
  return status === 'disabled' ? t('staff.nameOfLeaver', { name: fullName }) : fullName;
}

interface PersonAvatarProps {
  person: Pick<Person, 'fullName' | 'avatarUrl'>;
  size?: number;
  badge?: number;
}

export function PersonAvatar({ person, ...frame }: PersonAvatarProps) {
  return <Avatar name={person.fullName} source={useMediaSource(person.avatarUrl)} {...frame} />;
}

type PersonRowProps = { person: Person } & Omit<ComponentProps<typeof Row>, 'title' | 'leading'>;

/** A `Row` with the person's avatar and name. Its list or group wants `inset={68}`. */
export function PersonRow({ person, ...row }: PersonRowProps) {
  return <Row title={nameOf(person)} leading={<PersonAvatar person={person} />} {...row} />;
}
