import type { AuditEntry } from '@allone/domain/audit';

import { nameOf } from '@/features/staff';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Sheet } from '@/ui/overlay/sheet';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { describeAction, describeValues } from './wording';

const VALUES_IN_ROW = 3;
const LONGEST_BESIDE_LABEL = 20;

function useWording(entry: AuditEntry) {
  const { dateTime } = useCompanyTime();
  const actor = entry.actor ? nameOf(entry.actor) : t('audit.system');
  return {
    action: describeAction(entry.action),
    byAndWhen: t('audit.byAndWhen', { actor, time: dateTime(entry.at) }),
    values: describeValues(entry, dateTime),
  };
}

export function EntryRow({ entry, onPress }: { entry: AuditEntry; onPress: () => void }) {
  const { action, byAndWhen, values } = useWording(entry);
  const telling = values.filter(({ text }) => text !== entry.subject.name);
  const hidden = telling.length - VALUES_IN_ROW;

  return (
    <Row title={`${action}: ${entry.subject.name}`} subtitle={byAndWhen} onPress={onPress}>
      {telling.slice(0, VALUES_IN_ROW).map(({ label, text }) => (
        <Text key={label} variant="detail" numberOfLines={2}>
          {label}: {text}
        </Text>
      ))}
      {hidden > 0 && (
        <Text variant="detail" tone="secondary">
          {t('audit.more', { count: hidden })}
        </Text>
      )}
    </Row>
  );
}

interface EntrySheetProps {
  entry: AuditEntry;
  onClose: () => void;
  onShowAll: () => void;
}

export function EntrySheet({ entry, onClose, onShowAll }: EntrySheetProps) {
  const { action, byAndWhen, values } = useWording(entry);
  const { name } = entry.subject;
  function showAll() {
    onClose();
    onShowAll();
  }

  return (
    <Sheet
      open
      title={action}
      onClose={onClose}
      footer={<Button variant="quiet" label={t('audit.allAbout', { name })} onPress={showAll} />}
    >
      <Group>
        <Row title={name} subtitle={byAndWhen} />
      </Group>
      <Group>
        {values.map(({ label, text }) => (
          <Row
            key={label}
            title={label}
            {...(text.length > LONGEST_BESIDE_LABEL ? { subtitle: text } : { value: text })}
          />
        ))}
      </Group>
    </Sheet>
  );
}
