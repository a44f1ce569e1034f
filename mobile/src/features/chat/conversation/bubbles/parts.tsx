import { EVERYONE, type Quote } from '@allone/domain/chat';
import type { Mention } from '@allone/domain/mentions';
import { clamp } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { IconTile } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { RichText } from '@/ui/rich-text';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { wordsOfQuote } from '../../wording';

const IMAGE_WIDTH = 240;
/** A text is folded after eight lines or about 500 characters, between two words if it can be. */
const BEFORE_THE_FOLD = /^(?:.*\n){8}|^[^]{400,500}(?=\s)|^[^]{500}/u;
const WORTH_FOLDING = 60;

export function imageBox({ width, height }: { width?: number | null; height?: number | null }) {
  const natural = width && height ? (IMAGE_WIDTH * height) / width : IMAGE_WIDTH;
  return { width: IMAGE_WIDTH, maxWidth: '100%', height: clamp(natural, 120, 300) } as const;
}

export function MessageText({ text, mentions }: { text: string; mentions?: Mention[] }) {
  const userId = useAccount().user.id;
  const [isUnfolded, setUnfolded] = useState(false);
  const start = BEFORE_THE_FOLD.exec(text.slice(0, 1000))?.[0] ?? text;
  const isFolded = !isUnfolded && text.length - start.length > WORTH_FOLDING;

  return (
    <>
      <RichText
        text={isFolded ? `${start.trimEnd()} …` : text}
        mentions={mentions}
        highlight={[userId, EVERYONE.userId]}
      />
      {isFolded && (
        <Pressable onPress={() => setUnfolded(true)} reach={12} alignSelf="flex-start">
          <Text variant="detail" tone="link" weight="medium">
            {t('chat.showMore')}
          </Text>
        </Pressable>
      )}
    </>
  );
}

export function QuoteBlock({ quote }: { quote: Quote }) {
  return (
    <YStack borderLeftWidth={2} borderColor="$disabled" paddingLeft="$sm">
      {quote.senderName ? (
        <Text variant="detail" tone="secondary" weight="bold" numberOfLines={1}>
          {quote.senderName}
        </Text>
      ) : null}
      <Text variant="detail" tone="secondary" numberOfLines={2}>
        {wordsOfQuote(quote)}
      </Text>
    </YStack>
  );
}

export function FileCard({ name, detail }: { name: string; detail?: string }) {
  return (
    <XStack alignItems="center" gap="$md">
      <IconTile icon={FileText} tone="info" />
      <YStack flexShrink={1}>
        <Text numberOfLines={2}>{name}</Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </YStack>
    </XStack>
  );
}
