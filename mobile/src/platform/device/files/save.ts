import { File, Paths } from 'expo-file-system';

import { offerCopy } from './copies';

/** Hands the person a file that the server made, such as an export, to save or to send on. */
export async function saveFile(name: string, bytes: ArrayBuffer) {
  const file = new File(Paths.cache, 'download');
  file.write(new Uint8Array(bytes));
  await offerCopy(file.uri, name).finally(() => file.delete());
}
