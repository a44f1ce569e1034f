import Paperclip from 'lucide-react-native/icons/paperclip';

import { pickFiles, pickImages } from '@/features/media';
import type { Upload } from '@/platform/api';
import { t } from '@/text';
import { chooseAction } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';

interface AttachRowProps {
  /** How many more fit. */
  room: number;
  onPick: (files: Upload[]) => void;
}

export function AttachRow({ room: limit, onPick }: AttachRowProps) {
  async function pick() {
    const origin = await chooseAction({
      actions: (['camera', 'library', 'file'] as const).map((value) => ({
        value,
        label: t(`tasks.files.${value}`),
      })),
    });
    if (!origin) return;
    const picked = await (origin === 'file' ? pickFiles({ limit }) : pickImages({ origin, limit }));
    onPick(picked.map(({ file }) => file));
  }

  return <Row icon={Paperclip} title={t('tasks.files.add')} chevron={false} onPress={pick} />;
}
