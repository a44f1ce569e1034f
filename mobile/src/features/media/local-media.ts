import { mediaKeyOf, type Media } from '@allone/domain/media';
import { create } from 'zustand';

import { ApiError } from '@/platform/api';
import {
  downloadCopy,
  findCopy,
  keepCopy,
  offerCopy,
  removeAllCopies,
  removeCachedCopies,
  removeCopies,
} from '@/platform/device/files/copies';
import { discardAllPicked } from '@/platform/device/files/picked';
import { onSignOut } from '@/platform/session';
import { t } from '@/text';
import { showFailure } from '@/ui/overlay/show-failure';

import { linkTo, type MediaSize } from './links';

// A key's bytes never change, so a copy on the device is good for ever and needs no link.
const nameOf = (url: string, size: MediaSize) => `${mediaKeyOf(url)}-${size}`;

let wipes = 0;

onSignOut(() => {
  wipes += 1;
  removeAllCopies();
  discardAllPicked();
});

const downloads = new Map<string, Promise<string>>();
/** Downloads under way whose copy was to be removed, and has not been asked for since. */
const abandoned = new Set<string>();

export const findLocalMedia = (url: string, size: MediaSize) => findCopy(nameOf(url, size));

/** The address of a copy on this device, which is downloaded at most once. */
export async function localMedia(url: string, size: MediaSize = 'full'): Promise<string> {
  const name = nameOf(url, size);
  abandoned.delete(name);
  const known = findCopy(name) ?? downloads.get(name);
  if (known) return known;

  const started = download(name, url, size).finally(() => downloads.delete(name));
  downloads.set(name, started);
  return started;
}

async function download(name: string, url: string, size: MediaSize): Promise<string> {
  const wipesBefore = wipes;
  const uri = await downloadCopy(name, await linkTo(mediaKeyOf(url), size)).catch(failDownload);
  if (wipes === wipesBefore && !abandoned.has(name)) return uri;
  removeCopies([name]);
  // After a missed wipe, only a new link shows that the person may still have it.
  return abandoned.delete(name) ? failDownload() : download(name, url, size);
}

function failDownload(): never {
  throw new ApiError('offline', { message: t('media.downloadFailed') });
}

/** Downloads it, and keeps it for use without a connection. */
export async function keepMedia(url: string) {
  await localMedia(url);
  await keepCopy(nameOf(url, 'full'));
}

/** Rises when copies are removed, so that an image on screen looks for its own again. */
export const useRemovals = create(() => 0);

const noteRemoval = () => useRemovals.setState((count) => count + 1);

/** Removes every copy that is not kept, for when the keys that must go are unknown. */
export function forgetCachedMedia() {
  wipes += 1;
  removeCachedCopies();
  noteRemoval();
}

/** Removes the copies of what the person may no longer see. */
export function forgetMedia(urls: string[]) {
  const names = urls.flatMap((url) => [nameOf(url, 'thumbnail'), nameOf(url, 'full')]);
  for (const name of names) if (downloads.has(name)) abandoned.add(name);
  removeCopies(names);
  noteRemoval();
}

/** Saves a file in a browser, and offers it to other apps on a phone. It shows its own failure. */
export async function openMedia({ url, name }: Pick<Media, 'url' | 'name'>) {
  try {
    await offerCopy(await localMedia(url), name);
  } catch (error) {
    showFailure(error);
  }
}
