import { useEffect, useState } from 'react';

import { alertPermission, askForAlerts, type AlertPermission } from '@/platform/push';
import { t } from '@/text';
import { NoticeBar } from '@/ui/notice-bar';

export function PermissionNotice() {
  const [permission, setPermission] = useState<AlertPermission>();
  useEffect(() => void alertPermission().then(setPermission), []);

  if (permission !== 'askable') return null;
  const ask = () => void askForAlerts().then(alertPermission).then(setPermission);
  return (
    <NoticeBar
      flush
      tone="info"
      message={t('notifications.allowPrompt')}
      action={{ label: t('notifications.allow'), onPress: ask }}
    />
  );
}
