import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useSubmit } from '@/platform/query';
import { t } from '@/text';

import { NoticeBar } from '../notice-bar';
import { Sheet } from './sheet';
import { toast } from './toast';

interface FormSheetProps<Values extends FieldValues, Valid> {
  form: UseFormReturn<Values, unknown, Valid>;
  title: string;
  submitLabel?: string;
  /** Resolves to the toast's words. The sheet then closes. */
  save: (values: Valid) => Promise<string>;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A short form over its list. Mount it to open it. */
export function FormSheet<Values extends FieldValues, Valid>({
  form,
  submitLabel = t('common.save'),
  save,
  children,
  ...sheet
}: FormSheetProps<Values, Valid>) {
  const { isDirty } = useFormState({ control: form.control });
  const { onPress, busy, error } = useSubmit(form, async (values) => {
    toast.success(await save(values));
    sheet.onClose();
  });

  return (
    <Sheet {...sheet} open dirty={isDirty} action={{ label: submitLabel, onPress, disabled: busy }}>
      {error ? <NoticeBar flush tone="danger" message={error} /> : null}
      {children}
    </Sheet>
  );
}
