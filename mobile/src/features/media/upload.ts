import type { Media, MediaKind } from '@allone/domain/media';
import { useRef, useState } from 'react';

import { api, type Upload } from '@/platform/api';

export function uploadMedia(file: Upload, kind: MediaKind, onProgress?: (sent: number) => void) {
  return api('POST /media', { file, query: { kind } }, { onProgress });
}

/** A form's uploads. After a failure, `upload` sends only the files that have not yet arrived. */
export function useUploads(kind: MediaKind) {
  const arrived = useRef(new Map<Upload, Media>());
  const [progress, setProgress] = useState<number | null>(null);

  async function sendAll(files: Upload[]) {
    const all = [];
    for (const [index, file] of files.entries()) {
      const report = (sent: number) => setProgress((index + sent) / files.length);
      report(0);
      const media = arrived.current.get(file) ?? (await uploadMedia(file, kind, report));
      arrived.current.set(file, media);
      all.push(media);
    }
    return all;
  }

  return {
    upload: (files: Upload[]) => sendAll(files).finally(() => setProgress(null)),
    /** From 0 to 1 while uploading, and otherwise null. */
    progress,
  };
}
