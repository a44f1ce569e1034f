import type { BulkOutcome } from '@allone/domain/shifts';

import { t } from '@/text';
import { List } from '@/ui/list';
import { Sheet } from '@/ui/overlay/sheet';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { shiftTitle } from '../wording';

interface FailuresSheetProps {
  /** The bulk write. The sheet is open while its reply has failures. */
  write: { data?: BulkOutcome; reset: () => void };
}

export function FailuresSheet({ write }: FailuresSheetProps) {
  const failed = write.data?.failed ?? [];
  return (
    <Sheet
      open={failed.length > 0}
      onClose={write.reset}
      title={t('shifts.bulk.failed', { count: failed.length })}
      scroll={false}
    >
      <List
        focusable
        items={failed}
        keyOf={({ userId, date, shiftName }) => `${userId} ${date} ${shiftName}`}
        renderItem={({ fullName, shiftName, date, message }) => (
          <Row title={fullName} subtitle={shiftTitle({ name: shiftName, date })}>
            <Text variant="detail" tone="danger">
              {message}
            </Text>
          </Row>
        )}
      />
    </Sheet>
  );
}
