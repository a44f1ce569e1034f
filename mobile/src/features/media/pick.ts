import { sizeProblem, type MediaKind } from '@allone/domain/media';

import type { Upload } from '@/platform/api';
import { chooseFiles, chooseImages } from '@/platform/device/files/choose';
import { discardPicked } from '@/platform/device/files/picked';
import { shrink } from '@/platform/device/files/shrink';
import type { ImageOrigin, PickedFile, PickedImage } from '@/platform/device/files/types';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

// Each function here tells the person what it left out, and resolves to the rest.

interface ImageOptions {
  limit?: number;
  /** In pixels. An avatar needs 512. */
  longSide?: number;
}

export async function pickImages({
  origin = 'library',
  ...options
}: ImageOptions & { origin?: ImageOrigin } = {}): Promise<PickedImage[]> {
  const chosen = await chooseImages(origin, options.limit ?? 1).catch(pickerFailed);
  if (!chosen) toast.error(t('media.cameraDenied'));
  return prepareImages(chosen ?? [], options);
}

/** Shrinks images that came another way, such as pasted or dropped. */
export async function prepareImages(
  files: Upload[],
  { limit = 1, longSide = 1920 }: ImageOptions = {},
): Promise<PickedImage[]> {
  const images = [];
  for (const file of firstOf(files, limit)) {
    const image = await shrink(file, longSide).catch(() => null);
    discardPicked({ file });
    if (!image) toast.error(t('media.unreadableImage', { name: file.name }));
    else if (fits('image', image)) images.push(image);
  }
  return images;
}

export async function pickFiles({
  kind = 'file',
  limit = 1,
}: { kind?: 'file' | 'pdf'; limit?: number } = {}): Promise<PickedFile[]> {
  const types = kind === 'pdf' ? ['application/pdf'] : [];
  const chosen = await chooseFiles(types, limit > 1).catch(pickerFailed);
  return firstOf(chosen, limit).filter((file) => fits(kind, file));
}

function firstOf<Item>(items: Item[], limit: number) {
  if (items.length > limit) toast.info(t('media.onlyFirst', { count: limit }));
  return items.slice(0, limit);
}

function fits(kind: MediaKind, { size }: PickedFile) {
  const problem = sizeProblem(kind, size);
  if (problem) toast.error(problem);
  return !problem;
}

function pickerFailed() {
  toast.error(t('media.pickerFailed'));
  return [];
}
