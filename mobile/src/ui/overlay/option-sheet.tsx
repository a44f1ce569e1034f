import { fold } from '@allone/domain/search';
import { useState, type ReactNode } from 'react';

import { t } from '@/text';

import { EmptyState } from '../empty-state';
import { Group } from '../group';
import { List } from '../list';
import { Row } from '../row';
import { SearchBar } from '../search-bar';
import { Sheet } from './sheet';

const MOST_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>) {
  const searchable = options.length > MOST_WITHOUT_SEARCH;

  const renderOption = (option: Option<Value>) => (
    <Row
      key={option.value}
      role="radio"
      title={option.label}
      subtitle={option.detail}
      checked={option.value === value}
      onPress={() => {
        sheet.onClose();
        onSelect(option.value);
      }}
    />
  );

  return (
    <Sheet {...sheet} scroll={!searchable}>
      {searchable ? (
        <SearchedOptions options={options} renderOption={renderOption} />
      ) : (
        <Group>{options.map(renderOption)}</Group>
      )}
      {options.length === 0 && <EmptyState message={t('common.noOptions')} />}
    </Sheet>
  );
}

interface SearchedOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactNode;
}

function SearchedOptions<Value>({ options, renderOption }: SearchedOptionsProps<Value>) {
  const [search, setSearch] = useState('');
  const words = fold(search).split(/\s+/);
  const matches = options.filter(({ label, detail = '' }) => {
    const text = fold(`${label} ${detail}`);
    return words.every((word) => text.includes(word));
  });

  return (
    <>
      <SearchBar value={search} onChange={setSearch} />
      <List
        items={matches}
        keyOf={(option) => String(option.value)}
        renderItem={renderOption}
        empty={<EmptyState message={t('common.noMatches')} />}
      />
    </>
  );
}
