import { xor } from 'es-toolkit';

import { useDepartments } from '@/features/staff';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { NotLoaded } from '@/ui/loaded';
import { Row } from '@/ui/row';

interface ReadersFieldProps {
  departmentIds: string[];
  onChange: (departmentIds: string[]) => void;
}

export function ReadersField({ departmentIds, onChange }: ReadersFieldProps) {
  const { query, departments } = useDepartments();
  return (
    <Group title={t('library.readers')} footer={t('library.readersHelp')}>
      <Row
        title={t('library.everyone')}
        checked={departmentIds.length === 0}
        onPress={() => onChange([])}
      />
      {departments.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          checked={departmentIds.includes(id)}
          onPress={() => onChange(xor(departmentIds, [id]))}
        />
      ))}
      {!query.data && <NotLoaded query={query} />}
    </Group>
  );
}
