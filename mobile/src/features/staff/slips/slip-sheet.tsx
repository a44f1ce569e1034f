import type { Slip } from '@allone/domain/staff';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';

import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { Sheet } from '@/ui/overlay/sheet';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import { useSlips } from './use-slips';

export function SlipSheet({ slip, onClose }: { slip: Slip; onClose: () => void }) {
  const { linesOf, noteOf, print } = useSlips();
  const lines = linesOf(slip);
  const [printing, setPrinting] = useState(false);

  // On an iPhone the print dialog would open beneath the sheet.
  async function printInstead() {
    setPrinting(true);
    await print([slip]);
    setPrinting(false);
  }

  async function copy() {
    const text = [...lines.map(({ label, value }) => `${label}: ${value}`), noteOf(slip)].join(
      '\n',
    );
    if (await setStringAsync(text)) toast.success(t('staff.slips.copied'));
    else toast.error(t('staff.slips.copyFailed'));
  }

  return (
    <Sheet
      open={!printing}
      onClose={onClose}
      title={slip.fullName}
      action={{ label: t('common.done'), onPress: onClose }}
      footer={
        <>
          <Button icon={Copy} label={t('staff.slips.copy')} onPress={copy} />
          <Button
            variant="quiet"
            icon={Printer}
            label={t('staff.slips.printOne')}
            onPress={printInstead}
          />
        </>
      }
    >
      <NoticeBar flush tone="warning" message={t('staff.slips.shownOnce', { count: 1 })} />
      <Group footer={noteOf(slip)}>
        {lines.map(({ label, value }) => (
          <Row key={label} title={label} value={value} />
        ))}
      </Group>
    </Sheet>
  );
}
