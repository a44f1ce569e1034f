import { create } from 'zustand';

import { t } from '@/text';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` leaves one button, for something that only has to be read. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export interface TextRequest extends Confirmation {
  label: string;
  initialValue?: string;
  optional?: boolean;
  password?: boolean;
  maxLength?: number;
  /** The keyboard neither capitalises nor corrects it. */
  exact?: boolean;
  /** Says what is wrong with a reply, which then stays in the dialog. */
  check?: (reply: string) => string | undefined;
}

export interface ActionChoice<Value extends string> {
  title?: string;
  actions: readonly { value: Value; label: string; danger?: boolean }[];
}

type Request =
  | ({ kind: 'confirm' } & Confirmation)
  | ({ kind: 'text' } & TextRequest)
  | ({ kind: 'action' } & ActionChoice<string>);

/** Every question is answered with text, or with `null` when it is cancelled. */
export type Answer = (reply: string | null) => void;
export type Question = Request & { id: number; answer: Answer };

/** The open questions, the newest on top. `QuestionHost` draws them. */
export const useQuestions = create<readonly Question[]>(() => []);
let lastId = 0;

function ask(request: Request): Promise<string | null> {
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer: Answer = (reply) => {
      useQuestions.setState((open) => open.filter((question) => question.id !== id), true);
      resolve(reply);
    };
    useQuestions.setState((open) => [...open, { ...request, id, answer }], true);
  });
}

export async function confirm(confirmation: Confirmation): Promise<boolean> {
  return (await ask({ kind: 'confirm', ...confirmation })) !== null;
}

export function askText(request: TextRequest): Promise<string | null> {
  return ask({ kind: 'text', ...request });
}

export async function chooseAction<const Value extends string>(
  choice: ActionChoice<Value>,
): Promise<Value | null> {
  const reply = await ask({ kind: 'action', ...choice });
  return choice.actions.find((action) => action.value === reply)?.value ?? null;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
}

/** Cancels whatever is being asked, as when the session ends. */
export function dismissQuestions(): void {
  for (const question of useQuestions.getState()) question.answer(null);
}
