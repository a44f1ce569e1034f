import {
  editChecklist,
  taskLimits,
  taskPriorities,
  taskRepeats,
  type TaskAction,
} from '@allone/domain/tasks';
import { without } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useController, useForm, useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { checkWith } from '@/platform/check-with';
import { useSubmit } from '@/platform/query';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { DateField, TimeField } from '@/ui/form/date-field';
import { NumberField } from '@/ui/form/number-field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { AssigneeRow } from '../assignee-row';
import { AttachRow } from '../attach-row';
import { Checklist } from '../checklist/checklist';
import { taskForm, type FormValues } from './form-values';

interface FormPart {
  control: Control<z.input<typeof taskForm>, unknown, FormValues>;
}

interface TaskFormProps {
  title: string;
  initial: FormValues;
  /** Decides which fields are offered. */
  actions: readonly TaskAction[];
  /** Said under the title and the description. */
  note?: string;
  /** A second way to save, in the header, for when a title is all that is needed. */
  shortcut?: string;
  attached?: number;
  onSave: (values: FormValues) => Promise<void>;
}

export function TaskForm(props: TaskFormProps) {
  const { title, initial, actions, note, shortcut, attached = 0, onSave } = props;
  const form = useForm({ resolver: checkWith(taskForm), defaultValues: initial });
  const { control } = form;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const { error, ...submit } = useSubmit(form, async (values) => {
    await onSave(values);
    allowLeaving();
    goBack('/tasks');
  });

  return (
    <FormScreen
      title={title}
      back="/tasks"
      actions={shortcut ? [{ label: shortcut, onPress: submit.onPress }] : []}
      submit={{ ...submit, label: t('common.save') }}
      error={error}
    >
      {actions.includes('manage') && (
        <>
          <Group footer={note}>
            <TextField
              control={control}
              name="title"
              label={t('tasks.title')}
              autoFocus={!initial.title}
            />
            <TextField
              control={control}
              name="description"
              label={t('tasks.description')}
              multiline
            />
          </Group>
          <Planning control={control} />
        </>
      )}
      {actions.includes('work') && (
        <>
          <Group>
            <NumberField control={control} name="progress" label={t('tasks.progress')} unit="%" />
          </Group>
          <ChecklistField control={control} />
          <FilesField control={control} room={taskLimits.attachments - attached} />
        </>
      )}
    </FormScreen>
  );
}

function Planning({ control }: FormPart) {
  const { field: assignee } = useController({ control, name: 'assignee' });
  return (
    <>
      <Group>
        <AssigneeRow assignee={assignee.value} onChange={assignee.onChange} />
        <SelectField
          control={control}
          name="priority"
          label={t('tasks.priority')}
          options={taskPriorities.map((value) => ({
            value,
            label: t(`tasks.priorities.${value}`),
          }))}
        />
      </Group>
      <Group footer={t('tasks.dueHelp')}>
        <DateField control={control} name="dueDate" label={t('tasks.dueDate')} clearable />
        <TimeField control={control} name="dueTime" label={t('tasks.dueTime')} clearable />
        <SelectField
          control={control}
          name="repeat"
          label={t('tasks.repeat')}
          placeholder={t('tasks.noRepeat')}
          options={taskRepeats.map((value) => ({ value, label: t(`tasks.repeats.${value}`) }))}
          clearable
        />
      </Group>
    </>
  );
}

function ChecklistField({ control }: FormPart) {
  const { field: items } = useController({ control, name: 'checklist' });
  const { field: next } = useController({ control, name: 'nextItem' });
  return (
    <Checklist
      items={items.value}
      onEdit={(edit) => items.onChange(editChecklist(items.value, edit))}
      typed={next.value}
      onType={next.onChange}
    />
  );
}

function FilesField({ control, room }: FormPart & { room: number }) {
  const { field } = useController({ control, name: 'files' });
  const files = field.value;
  return (
    <Group inset={68}>
      {files.map((file, index) => (
        <Row
          key={index}
          icon={FileText}
          tone="info"
          title={file.name}
          control={
            <IconButton
              icon={X}
              size={18}
              label={t('tasks.files.remove', { name: file.name })}
              onPress={() => field.onChange(without(files, file))}
            />
          }
        />
      ))}
      {files.length < room && (
        <AttachRow
          room={room - files.length}
          onPick={(more) => field.onChange([...files, ...more])}
        />
      )}
    </Group>
  );
}
