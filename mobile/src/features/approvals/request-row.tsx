import type { ApprovalRequest } from '@allone/domain/approvals';
import { router, type Href } from 'expo-router';

import { PersonRow } from '@/features/staff';
import { formatRange, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import { useIsWide } from '@/ui/use-is-wide';

interface RequestRowProps {
  request: ApprovalRequest;
  checked: boolean;
  busy: boolean;
  /** Why the last decision on it failed. */
  failure?: string;
  onToggle: () => void;
  onDecide: (approved: boolean) => void;
}

/** The server words each request, so this shows kinds that it knows nothing about. */
export function RequestRow({
  request,
  checked,
  busy,
  failure,
  onToggle,
  onDecide,
}: RequestRowProps) {
  const { person, title, from, to, startsAt, endsAt, detail, reason, warning, path } = request;
  const { time } = useCompanyTime();
  const isWide = useIsWide();
  const times = [startsAt, endsAt].flatMap((instant) => (instant ? time(instant) : [])).join('–');

  const buttons = (
    <>
      {path && (
        <TextButton label={t('approvals.details')} onPress={() => router.push(path as Href)} />
      )}
      <Button
        small
        variant="quiet"
        label={t('approvals.reject')}
        disabled={busy}
        onPress={() => onDecide(false)}
      />
      <Button small label={t('approvals.approve')} disabled={busy} onPress={() => onDecide(true)} />
    </>
  );

  return (
    <YStack role="group" backgroundColor="$surface">
      <PersonRow person={person} checked={checked} onPress={onToggle} control={isWide && buttons}>
        <Text variant="detail">{dotted(title, formatRange({ from, to }), times)}</Text>
        <Text variant="detail" tone="secondary">
          {dotted(request.kindLabel, detail)}
        </Text>
        {reason ? (
          <Text variant="detail" tone="secondary">
            {t('approvals.quoted', { words: reason })}
          </Text>
        ) : null}
        {failure || warning ? (
          <Text variant="detail" tone={failure ? 'danger' : 'warning'}>
            {failure ?? warning}
          </Text>
        ) : null}
      </PersonRow>
      {!isWide && (
        <XStack
          flexWrap="wrap"
          justifyContent="flex-end"
          alignItems="center"
          gap="$sm"
          paddingHorizontal="$md"
          paddingBottom="$sm"
        >
          {buttons}
        </XStack>
      )}
    </YStack>
  );
}
