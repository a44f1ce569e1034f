import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import { discardQueued, retryQueued, useQueuedFileUri, type KeptFile } from '@/platform/outbox';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { chooseAction, confirm } from '@/ui/overlay/ask';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { allDrafts, changeDraft, EMPTY_DRAFT } from '../../drafts';
import type { Outgoing, Unsent } from '../../message-queue';
import { useQuote } from '../../store';
import { BubbleFrame } from './bubble-frame';
import { FileCard, imageBox, MessageText, QuoteBlock } from './parts';
import { Status } from './status-line';

export function UnsentRow({ unsent }: { unsent: Unsent }) {
  const { user } = useAccount();
  const { conversationId, text, mentions, replyTo, attachment, forwardOfId } = unsent.payload;
  const [file] = unsent.files;
  const quote = useQuote(conversationId, replyTo?.seq);
  const isImage = attachment?.kind === 'image';

  return (
    <BubbleFrame
      sender={user}
      isOwn
      bare={isImage && !quote}
      onMenu={() => void showMenu(unsent)}
      below={
        unsent.failure === null ? (
          <Status icon={Clock} text={t('chat.sending')} />
        ) : (
          <Failure unsent={unsent} reason={unsent.failure} />
        )
      }
    >
      {quote && <QuoteBlock quote={quote} />}
      {file &&
        (isImage ? <QueuedImage file={file} size={attachment} /> : <FileCard name={file.name} />)}
      {text ? <MessageText text={text} mentions={mentions} /> : null}
      {forwardOfId ? <Text tone="secondary">{t('chat.forwarding')}</Text> : null}
    </BubbleFrame>
  );
}

function QueuedImage({
  file,
  size,
}: {
  file: KeptFile;
  size: NonNullable<Outgoing['attachment']>;
}) {
  const uri = useQueuedFileUri(file);
  return (
    <Image source={uri} accessibilityLabel={file.name} cachePolicy="none" style={imageBox(size)} />
  );
}

function Failure({ unsent, reason }: { unsent: Unsent; reason: string }) {
  return (
    <YStack role="alert" alignItems="flex-end" maxWidth="100%">
      <Status icon={CircleAlert} tone="danger" text={t('chat.failed', { reason })} />
      <XStack maxWidth="100%" flexWrap="wrap" justifyContent="flex-end">
        {unsent.payload.text ? (
          <TextButton label={t('common.edit')} onPress={() => takeBack(unsent)} />
        ) : null}
        <TextButton label={t('common.delete')} onPress={() => void askToDelete(unsent)} />
        <TextButton label={t('common.retry')} onPress={() => void retryQueued(unsent.id)} />
      </XStack>
    </YStack>
  );
}

async function showMenu(unsent: Unsent) {
  const actions = [{ value: 'delete', label: t('common.delete'), danger: true }];
  if (await chooseAction({ title: t('chat.deleteUnsentHelp'), actions }))
    await discardQueued(unsent.id);
}

async function askToDelete({ id }: Unsent) {
  const question = {
    title: t('chat.deleteUnsent'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  if (await confirm(question)) await discardQueued(id);
}

/** Moves a failed message back into the composer, after whatever is there. */
function takeBack({ id, payload: { conversationId, text, mentions = [], replyTo } }: Unsent) {
  const draft = allDrafts()[conversationId] ?? EMPTY_DRAFT;
  changeDraft(conversationId, {
    text: `${draft.text}\n${text ?? ''}`.trim(),
    mentions: [...draft.mentions, ...mentions],
    replyTo: draft.replyTo ?? replyTo,
  });
  void discardQueued(id);
}
