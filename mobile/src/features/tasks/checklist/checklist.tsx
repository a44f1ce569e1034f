import { taskLimits, type ChecklistEdit, type ChecklistItem } from '@allone/domain/tasks';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { Input } from '@/ui/input';
import { XStack } from '@/ui/stack';
import { ROW_HEIGHT } from '@/ui/theme/metrics';

import { ChecklistRow, FixedRow } from './checklist-row';

interface ChecklistProps {
  items: ChecklistItem[];
  /** Left out, the list can only be read. */
  onEdit?: (edit: ChecklistEdit) => void;
  /** The next item, as far as it has been typed. */
  typed: string;
  onType: (text: string) => void;
}

export function Checklist({ items, onEdit, typed, onType }: ChecklistProps) {
  const heights = useRef(new Map<string, number>());
  const ticks = { done: items.filter(({ done }) => done).length, total: items.length };
  const title = t(items.length ? 'tasks.checklist.titleWithCount' : 'tasks.checklist.title', ticks);

  if (!onEdit) {
    const rows = items.map((item) => <FixedRow key={item.id} item={item} />);
    return items.length > 0 && <Group title={title}>{rows}</Group>;
  }

  function moveTo(from: number, to: number) {
    const others = items.filter((_, index) => index !== from);
    if (to !== from) onEdit?.({ op: 'move', id: items[from]!.id, before: others[to]?.id ?? null });
  }

  /** A row passes a neighbour once it has covered half of it. */
  function indexAfterDrag(from: number, distance: number) {
    const step = Math.sign(distance);
    let [index, left] = [from, Math.abs(distance)];
    for (let next = items[index + step]; step && next; next = items[index + step]) {
      const height = heights.current.get(next.id) ?? ROW_HEIGHT;
      if (left < height / 2) break;
      [index, left] = [index + step, left - height];
    }
    return index;
  }

  function add() {
    if (!typed.trim()) return;
    onEdit?.({ op: 'add', id: randomUUID(), text: typed.trim() });
    onType('');
  }

  return (
    <Group title={title}>
      {items.map((item, index) => (
        <ChecklistRow
          key={item.id}
          item={item}
          onEdit={onEdit}
          onUp={index > 0 ? () => moveTo(index, index - 1) : undefined}
          onDown={index < items.length - 1 ? () => moveTo(index, index + 1) : undefined}
          onDragged={(distance) => moveTo(index, indexAfterDrag(index, distance))}
          onHeight={(height) => heights.current.set(item.id, height)}
        />
      ))}
      {items.length < taskLimits.checklistItems && (
        <XStack key="new" alignItems="center" paddingLeft="$lg" paddingRight="$xs">
          <Input
            aria-label={t('tasks.checklist.add')}
            placeholder={t('tasks.checklist.add')}
            value={typed}
            onChangeText={onType}
            maxLength={taskLimits.checklistText}
            enterKeyHint="enter"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={add}
            style={{ minHeight: ROW_HEIGHT }}
          />
          <IconButton
            icon={Plus}
            size={22}
            color="brand"
            label={t('common.add')}
            disabled={!typed.trim()}
            onPress={add}
          />
        </XStack>
      )}
    </Group>
  );
}
