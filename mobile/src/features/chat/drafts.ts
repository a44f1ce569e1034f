import type { Message } from '@allone/domain/chat';
import type { Mention } from '@allone/domain/mentions';
import { omit } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import { createAccountStore } from '@/platform/session';

export interface Draft {
  text: string;
  /** Everybody who was picked, whether or not their name is still in the text. */
  mentions: Mention[];
  /** Not its words, which a recall must be able to take off the device. */
  replyTo?: Pick<Message, 'id' | 'seq'>;
}

export const EMPTY_DRAFT: Draft = { text: '', mentions: [] };

const useDrafts = createAccountStore('chat-drafts', { drafts: {} as Record<string, Draft> });

export const useDraft = (id: string) => useDrafts(({ drafts }) => drafts[id] ?? EMPTY_DRAFT);

export const useDraftsAmong = (ids: string[]) =>
  useDrafts(useShallow(({ drafts }) => ids.filter((id) => id in drafts)));

export const allDrafts = () => useDrafts.getState().drafts;

export function changeDraft(id: string, changes: Partial<Draft>) {
  const drafts = allDrafts();
  const draft = { ...EMPTY_DRAFT, ...drafts[id], ...changes };
  if (draft.text === '' && !draft.replyTo) removeDraft(id);
  else useDrafts.setState({ drafts: { ...drafts, [id]: draft } });
}

export function removeDraft(id: string) {
  useDrafts.setState({ drafts: omit(allDrafts(), [id]) });
}
