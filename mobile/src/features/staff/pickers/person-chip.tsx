import type { Person } from '@allone/domain/staff';
import { useState } from 'react';

import { useCan } from '@/platform/session';
import { FilterChip } from '@/ui/filter-chip';

import { PeopleSheet } from './people-sheet';

interface PersonChipProps {
  label: string;
  person?: Pick<Person, 'fullName'>;
  onChange: (person?: Person) => void;
}

/** A filter by one of the people whose work the viewer may see. */
export function PersonChip({ label, person, onChange }: PersonChipProps) {
  const [open, setOpen] = useState(false);
  const teamOnly = !useCan('overseeCompany');
  return (
    <>
      <FilterChip
        label={label}
        value={person?.fullName}
        onOpen={() => setOpen(true)}
        onClear={() => onChange()}
      />
      <PeopleSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        teamOnly={teamOnly}
        onSelect={onChange}
      />
    </>
  );
}
