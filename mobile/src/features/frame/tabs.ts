import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { useUnreadCount } from '@/features/chat';
import type { NavItem } from '@/features/shell';
import { t } from '@/text';

/** The five tabs, for the bar and the rail. A `badge` comes from its feature's hook. */
export function useTabs(): NavItem[] {
  const unread = useUnreadCount();
  return [
    {
      href: '/',
      label: t('shell.home'),
      icon: House,
      covers: ['/check-in', '/check-out', '/notifications'],
    },
    { href: '/chat', label: t('shell.chat'), icon: MessageCircle, badge: unread },
    { href: '/tasks', label: t('shell.tasks'), icon: SquareCheck },
    { href: '/feed', label: t('shell.feed'), icon: Newspaper, covers: ['/posts'] },
    { href: '/more', label: t('shell.more'), icon: LayoutGrid, covers: [''] },
  ];
}
