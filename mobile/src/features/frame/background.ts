import { useChatBackground } from '@/features/chat';
import { useLibraryBackground } from '@/features/library';
import { useNotificationBackground } from '@/features/notifications';
import { useShiftBackground } from '@/features/shifts';
import { useTaskBackground } from '@/features/tasks';
import { usePreloadedScreens } from '@/platform/device/preload-screens';
import { useFreshData } from '@/platform/query';
import { useCan } from '@/platform/session';

const signedIn = (file: string) => `(signed-in)/${file}`;

/** What most people open every day, likeliest first. */
const DAILY_SCREENS = [
  'check-in',
  'check-out',
  '(tabs)/chat',
  '(tabs)/tasks',
  '(tabs)/feed',
  '(tabs)/more',
  'chat/_layout',
  'chat/[id]/index',
  'tasks/[id]/index',
  'people/_layout',
  'people/index',
  'people/[id]',
].map(signedIn);
const LEADERS_SCREENS = [...DAILY_SCREENS, signedIn('dashboard'), signedIn('shifts/roster')];

/** The hooks that run for as long as somebody is signed in, whatever the screen. */
export function Background() {
  useFreshData();
  usePreloadedScreens(useCan('leadTeam') ? LEADERS_SCREENS : DAILY_SCREENS);
  useChatBackground();
  useLibraryBackground();
  useNotificationBackground();
  useShiftBackground();
  useTaskBackground();
  return null;
}
