import { MEGABYTE, type Media } from '@allone/domain/media';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ComponentProps } from 'react';

import { t } from '@/text';
import { Row } from '@/ui/row';

import { openMedia } from './local-media';

export function formatFileSize(bytes: number) {
  if (bytes < MEGABYTE) return t('media.kilobytes', { size: Math.ceil(bytes / 1024) });
  return t('media.megabytes', { size: (bytes / MEGABYTE).toFixed(1) });
}

type FileRowProps = { media: Pick<Media, 'url' | 'name' | 'size'> } & Pick<
  ComponentProps<typeof Row>,
  'control' | 'onLongPress'
>;

/** An attached file, which a press opens. */
export function FileRow({ media, ...row }: FileRowProps) {
  const [opening, setOpening] = useState(false);
  const open = () => {
    setOpening(true);
    void openMedia(media).then(() => setOpening(false));
  };
  return (
    <Row
      icon={FileText}
      tone="info"
      title={media.name}
      subtitle={opening ? t('media.downloading') : formatFileSize(media.size)}
      disabled={opening}
      onPress={open}
      {...row}
    />
  );
}
