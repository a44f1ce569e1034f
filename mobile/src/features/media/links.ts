import { MAX_KEYS_PER_REQUEST, type MediaLink } from '@allone/domain/media';
import { delay } from 'es-toolkit';

import { api, ApiError } from '@/platform/api';
import { serverAddress } from '@/platform/device/server-address';
import { t } from '@/text';

export type MediaSize = 'thumbnail' | 'full';

/** Long enough for all the rows of one render to ask. */
const GATHERING_MS = 10;

let gathering: { keys: Set<string>; links: Promise<MediaLink[]> } | undefined;

function startBatch() {
  const keys = new Set<string>();
  const links = delay(GATHERING_MS).then(async () => {
    if (gathering?.keys === keys) gathering = undefined;
    return (await api('POST /media/links', { body: { keys: [...keys] } })).items;
  });
  return { keys, links };
}

/** A fresh link. Those asked for at about the same moment share one request. */
export async function linkTo(key: string, size: MediaSize = 'full'): Promise<string> {
  if (!gathering || gathering.keys.size >= MAX_KEYS_PER_REQUEST) gathering = startBatch();
  gathering.keys.add(key);
  const link = (await gathering.links).find((item) => item.key === key);
  if (!link) {
    throw new ApiError('refused', { status: 404, code: 'not_found', message: t('media.gone') });
  }
  return serverAddress() + (size === 'thumbnail' ? (link.thumbnailUrl ?? link.url) : link.url);
}
