import { useEffect, useState } from 'react';

import type { Upload } from '../api';
import { currentAccount } from '../session';
import { keepFile, openFile } from './kept-files';
import type { KeptFile } from './types';

// An item shows before its files have been copied.
const beingCopied = new Map<string, Promise<void>>();

const ownerId = () => currentAccount()?.user.id ?? '';

export async function keepQueuedFile(file: KeptFile, source: Upload) {
  const copying = keepFile(ownerId(), file, source);
  beingCopied.set(file.id, copying);
  await copying.finally(() => beingCopied.delete(file.id));
}

/** One of an item's `files`, ready to upload. */
export async function openQueuedFile(file: KeptFile): Promise<Upload> {
  await beingCopied.get(file.id);
  return openFile(ownerId(), file);
}

/** An address from which a queued picture can be shown. */
export function useQueuedFileUri({ id, name, type }: KeptFile): string | undefined {
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const shown = openQueuedFile({ id, name, type }).then((upload) => {
      const address = 'uri' in upload ? upload.uri : URL.createObjectURL(upload);
      setUri(address);
      return () => 'uri' in upload || URL.revokeObjectURL(address);
    });
    const release = shown.catch(() => undefined);
    return () => void release.then((run) => run?.());
  }, [id, name, type]);

  return uri;
}
