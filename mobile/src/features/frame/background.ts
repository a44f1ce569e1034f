import { useChatBackground } from '@/features/chat';
import { useLibraryBackground } from '@/features/library';
import { useNotificationBackground } from '@/features/notifications';
import { useShiftBackground } from '@/features/shifts';
import { useTaskBackground } from '@/features/tasks';
import { useFreshData } from '@/platform/query';

/** The hooks that run for as long as somebody is signed in, whatever the screen. */
export function Background() {
  useFreshData();
  useChatBackground();
  useLibraryBackground();
  useNotificationBackground();
  useShiftBackground();
  useTaskBackground();
  return null;
}
