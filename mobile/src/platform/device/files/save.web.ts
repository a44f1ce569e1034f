import { offerCopy } from './copies';

/** Safari reads the address only after the click has returned. */
const KEPT_FOR_MS = 60_000;

export async function saveFile(name: string, bytes: ArrayBuffer) {
  const uri = URL.createObjectURL(new Blob([bytes]));
  setTimeout(() => URL.revokeObjectURL(uri), KEPT_FOR_MS);
  await offerCopy(uri, name);
}
