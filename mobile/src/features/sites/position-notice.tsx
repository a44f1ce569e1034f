import type { PositionProblem } from '@/platform/device/position';
import { openSettings } from '@/platform/device/settings';
import { t } from '@/text';
import { NoticeBar } from '@/ui/notice-bar';

interface PositionNoticeProps {
  problem: PositionProblem;
  onRetry: () => void;
}

/** Why there is no position, with the way to put it right. */
export function PositionNotice({ problem, onRetry }: PositionNoticeProps) {
  const needsPermission = problem === 'denied' || problem === 'approximate';
  const help = problem === 'denied' && !openSettings ? 'denied_browser' : problem;
  const action =
    needsPermission && openSettings
      ? { label: t('position.openSettings'), onPress: openSettings }
      : { label: t('common.retry'), onPress: onRetry };

  return (
    <NoticeBar
      tone="warning"
      title={t(`position.${problem}`)}
      message={t(`position.${help}_help`)}
      action={action}
    />
  );
}
