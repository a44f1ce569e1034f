import { SECOND } from '@allone/domain/calendar';
import { EVERYONE, LISTED_PEOPLE, type Conversation } from '@allone/domain/chat';
import { insertMentions, mentionsIn, typedAtSign, type Mention } from '@allone/domain/mentions';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { discardPicked, PickedImages, type PickedImage } from '@/features/media';
import { messageOf } from '@/platform/api';
import { emit } from '@/platform/socket';
import { serverNow } from '@/platform/time';
import { t } from '@/text';
import { ComposerBar } from '@/ui/composer-bar';
import { IconButton } from '@/ui/icon-button';
import { YStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { changeDraft, removeDraft, useDraft, type Draft } from '../drafts';
import { queueMessage } from '../message-queue';
import { useQuote } from '../store';
import { wordsOfQuote } from '../wording';
import { AttachPanel } from './attach-panel';
import { lengthProblem } from './length-problem';
import { MentionSheet } from './mention-sheet';
import { Strip } from './strip';
import { useAttachments } from './use-attachments';

const TYPING_TOLD_EVERY = 3 * SECOND;

interface Props {
  conversation: Conversation;
  onSend: () => void;
}

export function Composer({ conversation: { id, type, memberCount }, onSend }: Props) {
  const draft = useDraft(id);
  const quote = useQuote(id, draft.replyTo?.seq);
  const { images, setImages, pick } = useAttachments(id, onSend);
  const [showsPanel, setShowsPanel] = useState(false);
  const [mentionAt, setMentionAt] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const input = useRef<TextInput>(null);
  const typingToldAt = useRef(0);

  // On a phone the keyboard would cover what one came to read.
  const wantsFocus = useIsWide() || draft.replyTo !== undefined || draft.mentions.length > 0;
  useEffect(() => {
    if (wantsFocus && mentionAt === null) input.current?.focus();
  }, [wantsFocus, draft.replyTo, draft.mentions, mentionAt]);

  function changeText(text: string) {
    if (type === 'group') setMentionAt(typedAtSign(draft.text, text));
    changeDraft(id, { text });
    setError(null);
    setShowsPanel(false);
    if (memberCount > LISTED_PEOPLE || serverNow() - typingToldAt.current < TYPING_TOLD_EVERY)
      return;
    typingToldAt.current = serverNow();
    emit('message:typing', { conversationId: id });
  }

  function mention(picked: Mention[]) {
    setMentionAt(null);
    if (picked.length === 0) return;
    changeDraft(id, {
      text: insertMentions(draft.text, mentionAt, picked),
      mentions: [...draft.mentions, ...picked.filter((one) => one !== EVERYONE)],
    });
  }

  function send() {
    const isEmpty = draft.text.trim() === '' && images.length === 0;
    const problem = isEmpty ? t('chat.writeFirst') : lengthProblem(draft.text);
    setError(problem);
    if (problem) return;

    removeDraft(id);
    setImages([]);
    typingToldAt.current = 0;
    const fail = (failure: unknown) => setError(messageOf(failure));
    const queuedImages = images.map((image, index) => {
      const replyTo = index === 0 && !draft.text.trim() ? draft.replyTo : undefined;
      return queueImage(id, image, replyTo).catch((failure: unknown) => {
        setImages((held) => [...held, image]);
        fail(failure);
      });
    });
    const queuedText = queueText(id, draft).catch((failure: unknown) => {
      changeDraft(id, draft);
      fail(failure);
    });
    // Only then is the new message in the list, to be scrolled to.
    void Promise.all([...queuedImages, queuedText]).then(onSend);
  }

  function togglePanel() {
    Keyboard.dismiss();
    setShowsPanel(!showsPanel);
  }

  const quoted = quote ? `${quote.senderName}: ${wordsOfQuote(quote)}` : t('chat.kinds.text');
  return (
    <YStack backgroundColor="$bar">
      {images.length > 0 && (
        <YStack paddingHorizontal="$sm" paddingTop="$sm">
          <PickedImages images={images} onChange={setImages} />
        </YStack>
      )}
      {draft.replyTo && (
        <Strip
          text={t('chat.replyingTo', { text: quoted })}
          onCancel={() => changeDraft(id, { replyTo: undefined })}
        />
      )}
      <ComposerBar
        ref={input}
        label={t('chat.message')}
        value={draft.text}
        onChange={changeText}
        sendLabel={t('chat.send')}
        onSend={send}
        canSend={draft.text.trim() !== '' || images.length > 0}
        error={error ?? lengthProblem(draft.text)}
        idle={
          <IconButton icon={CirclePlus} size={28} label={t('chat.attach')} onPress={togglePanel} />
        }
      />
      {showsPanel && (
        <AttachPanel
          onPick={(source) => {
            setShowsPanel(false);
            pick(source);
          }}
        />
      )}
      {mentionAt !== null && <MentionSheet conversationId={id} onDone={mention} />}
    </YStack>
  );
}

async function queueImage(conversationId: string, image: PickedImage, replyTo: Draft['replyTo']) {
  const { file, width, height } = image;
  await queueMessage(
    { conversationId, replyTo, attachment: { kind: 'image', width, height } },
    file,
  );
  discardPicked(image);
}

async function queueText(conversationId: string, { text, mentions, replyTo }: Draft) {
  if (text.trim() === '') return;
  await queueMessage({
    conversationId,
    text: text.trim(),
    mentions: mentionsIn(text, mentions),
    replyTo,
  });
}
