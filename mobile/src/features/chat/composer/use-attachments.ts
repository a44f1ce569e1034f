import { sizeProblem } from '@allone/domain/media';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import {
  discardPicked,
  formatFileSize,
  pickFiles,
  pickImages,
  prepareImages,
  type PickedFile,
  type PickedImage,
} from '@/features/media';
import { useIncomingFiles } from '@/platform/device/incoming-files';
import { t } from '@/text';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

import { queueMessage } from '../message-queue';

const MAX_IMAGES = 4;

export type Source = 'camera' | 'library' | 'file';

/** Images wait in the composer until Send. A file leaves as soon as it is confirmed. */
export function useAttachments(conversationId: string, onSend: () => void) {
  const [images, setImages] = useState<PickedImage[]>([]);
  const limit = MAX_IMAGES - images.length;
  const addImages = (more: PickedImage[]) =>
    setImages((held) => [...held, ...more].slice(0, MAX_IMAGES));

  async function sendFile({ file, size }: PickedFile) {
    const problem = sizeProblem('file', size);
    if (problem) return toast.error(problem);
    const message = `${file.name} · ${formatFileSize(size)}`;
    if (!(await confirm({ title: t('chat.sendFile'), message, confirmLabel: t('chat.send') })))
      return;
    await queueMessage({ conversationId, attachment: { kind: 'file' } }, file);
    onSend();
  }

  async function pick(source: Source) {
    if (source !== 'file') return addImages(await pickImages({ origin: source, limit }));
    for (const picked of await pickFiles())
      await sendFile(picked).finally(() => discardPicked(picked));
  }

  async function take(files: File[]) {
    const isImage = ({ type }: File) => /^image\/(?!svg)/.test(type);
    addImages(await prepareImages(files.filter(isImage), { limit }));
    for (const file of files) if (!isImage(file)) await sendFile({ file, size: file.size });
  }
  useIncomingFiles(useIsFocused(), (files) => void take(files).catch(showFailure));

  return { images, setImages, pick: (source: Source) => void pick(source).catch(showFailure) };
}
