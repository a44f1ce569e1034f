import { taskLimits, type ChecklistEdit, type ChecklistItem } from '@allone/domain/tasks';
import { compact } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';

import { t } from '@/text';
import { CheckMark } from '@/ui/check-mark';
import { DragHandle } from '@/ui/drag-handle';
import { IconButton } from '@/ui/icon-button';
import { askText, chooseAction, confirm } from '@/ui/overlay/ask';
import { Pressable } from '@/ui/pressable';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { ROW_HEIGHT } from '@/ui/theme/metrics';
import { useDrag } from '@/ui/use-drag';

interface ChecklistRowProps {
  item: ChecklistItem;
  onEdit: (edit: ChecklistEdit) => void;
  onUp?: () => void;
  onDown?: () => void;
  onDragged: (distance: number) => void;
  onHeight: (height: number) => void;
}

export function ChecklistRow(props: ChecklistRowProps) {
  const { item, onEdit, onDragged, onHeight } = props;
  const [offset, setOffset] = useState(0);
  const { handle } = useDrag({
    onMove: ({ dy }) => setOffset(dy),
    onEnd(drag) {
      setOffset(0);
      if (drag) onDragged(drag.dy);
    },
  });

  return (
    <View
      style={{ transform: [{ translateY: offset }], zIndex: offset ? 1 : 0 }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <XStack
        alignItems="center"
        paddingRight="$xs"
        backgroundColor={offset ? '$brandSoft' : '$surface'}
      >
        <Tick item={item} onPress={() => onEdit({ op: 'change', id: item.id, done: !item.done })} />
        <IconButton
          icon={Ellipsis}
          size={18}
          color="secondary"
          label={t('tasks.checklist.options', { text: item.text })}
          onPress={() => showOptions(props)}
        />
        <DragHandle {...handle} />
      </XStack>
    </View>
  );
}

export function FixedRow({ item }: { item: ChecklistItem }) {
  return (
    <XStack paddingRight="$lg">
      <Tick item={item} />
    </XStack>
  );
}

function Tick({ item, onPress }: { item: ChecklistItem; onPress?: () => void }) {
  return (
    <Pressable
      role="checkbox"
      checked={item.done}
      disabled={!onPress}
      onPress={onPress}
      flex={1}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      minHeight={ROW_HEIGHT}
      paddingVertical="$sm"
      paddingLeft="$lg"
    >
      <CheckMark checked={item.done} />
      <Text flex={1} tone={item.done ? 'secondary' : 'neutral'}>
        {item.text}
      </Text>
    </Pressable>
  );
}

async function showOptions({ item: { id, text }, onEdit, onUp, onDown }: ChecklistRowProps) {
  const choice = await chooseAction({
    title: text,
    actions: compact([
      { value: 'edit', label: t('common.edit') },
      onUp && { value: 'up', label: t('tasks.checklist.up') },
      onDown && { value: 'down', label: t('tasks.checklist.down') },
      { value: 'remove', label: t('common.remove'), danger: true },
    ]),
  });

  if (choice === 'up') onUp?.();
  if (choice === 'down') onDown?.();
  if (choice === 'edit') {
    const reworded = await askText({
      title: t('common.edit'),
      label: t('tasks.checklist.item'),
      confirmLabel: t('common.save'),
      initialValue: text,
      maxLength: taskLimits.checklistText,
    });
    if (reworded && reworded !== text) onEdit({ op: 'change', id, text: reworded });
  }
  if (choice === 'remove') {
    const title = t('tasks.checklist.removeQuestion', { text });
    const confirmed = await confirm({ title, confirmLabel: t('common.remove'), danger: true });
    if (confirmed) onEdit({ op: 'remove', id });
  }
}
