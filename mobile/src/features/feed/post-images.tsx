import { chunk } from 'es-toolkit';
import { useState } from 'react';

import { Gallery, MediaImage } from '@/features/media';
import { t } from '@/text';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';

/** One image is wide, four make a square, and two or three a row. */
export function PostImages({ urls }: { urls: string[] }) {
  const [opened, setOpened] = useState<string | null>(null);

  return (
    <YStack gap="$xs" maxWidth={400}>
      {chunk(urls, urls.length === 4 ? 2 : 3).map((row) => (
        <XStack key={row[0]} gap="$xs">
          {row.map((url) => (
            <Pressable
              key={url}
              label={t('media.imageOf', { number: urls.indexOf(url) + 1, total: urls.length })}
              onPress={() => setOpened(url)}
              flex={1}
              aspectRatio={urls.length === 1 ? 4 / 3 : 1}
              borderRadius="$xs"
              overflow="hidden"
            >
              <MediaImage url={url} flex={1} />
            </Pressable>
          ))}
        </XStack>
      ))}
      {opened && <Gallery urls={urls} first={opened} onClose={() => setOpened(null)} />}
    </YStack>
  );
}
