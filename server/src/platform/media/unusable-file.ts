import { Refusal } from '../errors';

/** Refuses an upload for what it holds. The message says what to do about it. */
export function unusableFile(code: string, message: string) {
  return new Refusal(400, code, message, { file: message });
}
