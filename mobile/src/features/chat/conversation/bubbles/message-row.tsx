import type { Message } from '@allone/domain/chat';
import type { Media } from '@allone/domain/media';
import { insertMentions } from '@allone/domain/mentions';
import { router } from 'expo-router';
import { useState } from 'react';

import { formatFileSize, MediaImage, openMedia } from '@/features/media';
import { haptics } from '@/platform/device/haptics';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Pressable } from '@/ui/pressable';
import { YStack } from '@/ui/stack';

import { allDrafts, changeDraft, EMPTY_DRAFT } from '../../drafts';
import { useChat } from '../../store';
import { useRoom } from '../room';
import { BubbleFrame } from './bubble-frame';
import { FileCard, imageBox, MessageText, QuoteBlock } from './parts';
import { Reactions } from './reactions';
import { StatusLine } from './status-line';

export function MessageRow({ message }: { message: Message }) {
  const { seq, sender, text, imageUrl, attachment, replyTo } = message;
  const { isGroup, markedSeq, jumpTo, show } = useRoom();
  const isOwn = useAccount().user.id === sender.id;
  const isInGroup = isGroup && !isOwn;

  function showActions() {
    haptics.selection();
    show('actions', message);
  }

  return (
    <BubbleFrame
      sender={sender}
      isOwn={isOwn}
      showsName={isInGroup}
      isMarked={seq === markedSeq}
      bare={imageUrl !== null && !text && !replyTo}
      onMenu={showActions}
      onAvatarPress={() => router.push(`/people/${sender.id}`)}
      onAvatarLongPress={isInGroup ? () => mentionSender(message) : undefined}
      below={
        <>
          <Reactions message={message} isOwn={isOwn} />
          <StatusLine message={message} isOwn={isOwn} />
        </>
      }
    >
      {replyTo && (
        <Pressable
          onPress={replyTo.kind === 'hidden' ? undefined : () => jumpTo(replyTo.seq)}
          onLongPress={showActions}
          reach={2}
        >
          <QuoteBlock quote={replyTo} />
        </Pressable>
      )}
      {imageUrl ? (
        <Pressable
          label={t('chat.photoFrom', { name: sender.fullName })}
          onPress={() => show('gallery', message)}
          onLongPress={showActions}
        >
          <Photo url={imageUrl} message={message} />
        </Pressable>
      ) : (
        attachment && <AttachedFile file={attachment} onLongPress={showActions} />
      )}
      {text ? <MessageText text={text} mentions={message.mentions} /> : null}
    </BubbleFrame>
  );
}

/** A row outlives its message by a frame, in which it would fetch the copy that was just removed. */
function Photo({
  url,
  message: { conversationId, attachment },
}: {
  url: string;
  message: Message;
}) {
  const isHeld = useChat(({ timelines }) =>
    timelines[conversationId]?.messages.some(({ imageUrl }) => imageUrl === url),
  );
  const box = imageBox(attachment ?? {});
  return isHeld ? <MediaImage url={url} {...box} /> : <YStack {...box} />;
}

function AttachedFile({ file, onLongPress }: { file: Media; onLongPress: () => void }) {
  const [isOpening, setOpening] = useState(false);
  const open = () => {
    setOpening(true);
    void openMedia(file).then(() => setOpening(false));
  };
  return (
    <Pressable onPress={open} onLongPress={onLongPress} disabled={isOpening}>
      <FileCard
        name={file.name}
        detail={isOpening ? t('media.downloading') : formatFileSize(file.size)}
      />
    </Pressable>
  );
}

function mentionSender({ conversationId, sender }: Message) {
  const { text, mentions } = allDrafts()[conversationId] ?? EMPTY_DRAFT;
  const mention = { userId: sender.id, name: sender.fullName };
  haptics.selection();
  changeDraft(conversationId, {
    text: insertMentions(text, null, [mention]),
    mentions: [...mentions, mention],
  });
}
