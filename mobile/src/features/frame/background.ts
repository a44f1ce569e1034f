import { useFreshData } from '@/platform/query';

/** The hooks that run for as long as somebody is signed in, whatever the screen. One a line. */
export function Background() {
  useFreshData();
  return null;
}
