import { commentLimits, type CommentParent } from '@allone/domain/comments';
import { insertMentions, mentionsIn, typedAtSign, type Mention } from '@allone/domain/mentions';
import type { Person } from '@allone/domain/staff';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { PeopleSheet } from '@/features/staff';
import { messageOf } from '@/platform/api';
import { createAccountStore } from '@/platform/session';
import { t } from '@/text';
import { ComposerBar } from '@/ui/composer-bar';
import { IconButton } from '@/ui/icon-button';

import { commentQueue, WORK_LANE } from './queue';

interface Draft {
  text: string;
  picked: Mention[];
}

const NO_DRAFT: Draft = { text: '', picked: [] };
const useDrafts = createAccountStore<Partial<Record<string, Draft>>>('comment-drafts', {});

function problemWith(text: string, mentions: Mention[]) {
  if (text.length > commentLimits.text) return t('comments.tooLong', { limit: commentLimits.text });
  if (mentions.length <= commentLimits.mentions) return null;
  return t('comments.tooManyMentions', { limit: commentLimits.mentions });
}

interface CommentComposerProps {
  parent: CommentParent;
  /** The comment is in the outbox, and so in the list. */
  onQueued?: () => void;
}

/** Put it inside `AboveKeyboard`. What is typed is kept until it is sent. */
export function CommentComposer({ parent, onQueued }: CommentComposerProps) {
  const draft = useDrafts((drafts) => drafts[parent.parentId]) ?? NO_DRAFT;
  const [error, setError] = useState<string | null>(null);
  const [picking, setPicking] = useState<{ at: number | null } | null>(null);
  const input = useRef<TextInput>(null);

  function keep(next: Draft) {
    setError(null);
    useDrafts.setState({ [parent.parentId]: next.text ? next : undefined });
  }

  function type(text: string) {
    const at = typedAtSign(draft.text, text);
    if (at !== null) setPicking({ at });
    keep({ ...draft, text });
  }

  function mention({ id, fullName }: Person) {
    const named = [{ userId: id, name: fullName }];
    const text = insertMentions(draft.text, picking?.at ?? null, named);
    keep({ text, picked: [...draft.picked, ...named] });
    setTimeout(() => input.current?.focus());
  }

  function send() {
    const text = draft.text.trim();
    const mentions = mentionsIn(text, draft.picked);
    const problem = problemWith(text, mentions);
    if (problem || !text) return setError(problem);

    keep(NO_DRAFT);
    commentQueue
      .add({ lane: WORK_LANE, payload: { ...parent, text, mentions } })
      .then(onQueued, (failure: unknown) => {
        keep(draft);
        setError(messageOf(failure));
      });
  }

  const label = t('comments.mention');
  return (
    <>
      <ComposerBar
        ref={input}
        label={t('comments.write')}
        value={draft.text}
        onChange={type}
        sendLabel={t('comments.send')}
        onSend={send}
        error={error}
        idle={<IconButton icon={AtSign} label={label} onPress={() => setPicking({ at: null })} />}
      />
      <PeopleSheet
        open={picking !== null}
        onClose={() => setPicking(null)}
        title={label}
        onSelect={mention}
      />
    </>
  );
}
