import type { DocumentStatus, DocumentSummary } from '@allone/domain/documents';

import { t } from '@/text';
import { Tag } from '@/ui/tag';
import type { Tone } from '@/ui/theme/tone';

const tones: Record<DocumentStatus, Tone> = {
  draft: 'neutral',
  in_signing: 'info',
  completed: 'brand',
  declined: 'danger',
};

export function StatusTag({ document: { status, actions } }: { document: DocumentSummary }) {
  if (actions.includes('sign')) return <Tag tone="warning" label={t('documents.yourTurn')} />;
  return <Tag tone={tones[status]} label={t(`documents.status.${status}`)} />;
}
