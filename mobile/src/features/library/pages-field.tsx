import { MAX_BOOK_PAGES } from '@allone/domain/library';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';

import { pickFiles, pickImages } from '@/features/media';
import type { Upload } from '@/platform/api';
import { t } from '@/text';
import { FieldNote } from '@/ui/form/field-note';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';

/** Small print stays legible at this many pixels. */
const PAGE_SIDE = 2400;

export interface Pages {
  kind: 'pdf' | 'image';
  files: Upload[];
}

/** "page-2" comes before "page-10". */
const byName = (a: Upload, b: Upload) => a.name.localeCompare(b.name, 'en', { numeric: true });

interface PagesFieldProps {
  pages?: Pages;
  error?: string;
  onChange: (pages: Pages) => void;
}

export function PagesField({ pages, error, onChange }: PagesFieldProps) {
  const [picking, setPicking] = useState<Pages['kind'] | null>(null);

  async function pick(kind: Pages['kind']) {
    setPicking(kind);
    const picked = await (kind === 'pdf'
      ? pickFiles({ kind })
      : pickImages({ limit: MAX_BOOK_PAGES, longSide: PAGE_SIDE }));
    setPicking(null);
    if (picked.length > 0) onChange({ kind, files: picked.map(({ file }) => file).sort(byName) });
  }

  function subtitleOf(kind: Pages['kind']) {
    if (picking === kind) return t('common.loading');
    if (pages?.kind !== kind) return t(`library.${kind}Help`);
    const [first, last] = [pages.files[0]?.name ?? '', pages.files.at(-1)?.name ?? ''];
    return t('library.chosen', { count: pages.files.length, first, last });
  }

  return (
    <Group title={t('library.pagesFrom')} inset={68}>
      {(['pdf', 'image'] as const).map((kind) => (
        <Row
          key={kind}
          role="radio"
          checked={pages?.kind === kind}
          icon={kind === 'pdf' ? FileText : Images}
          title={t(`library.${kind}`)}
          subtitle={subtitleOf(kind)}
          onPress={() => pick(kind)}
        />
      ))}
      {error ? (
        <YStack paddingHorizontal="$lg" paddingVertical="$md">
          <FieldNote error={error} />
        </YStack>
      ) : null}
    </Group>
  );
}
