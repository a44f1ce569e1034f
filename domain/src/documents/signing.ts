export const documentStatuses = ['draft', 'in_signing', 'completed', 'declined'] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

export const signatureStatuses = ['waiting', 'pending', 'signed', 'declined'] as const;
export type SignatureStatus = (typeof signatureStatuses)[number];

export const MOST_SIGNERS = 20;

interface Turn {
  order: number;
  status: SignatureStatus;
}

export function hasAnswered({ status }: Pick<Turn, 'status'>): boolean {
  return status === 'signed' || status === 'declined';
}

/** Where a document stands, and whose turn it is: the first in order who has not signed. */
export function progressOf<Request extends Turn>(
  requests: readonly Request[],
): { status: DocumentStatus; next?: Request } {
  if (requests.length === 0) return { status: 'draft' };
  if (requests.some(({ status }) => status === 'declined')) return { status: 'declined' };

  const [next] = requests.filter((one) => !hasAnswered(one)).sort((a, b) => a.order - b.order);
  return next ? { status: 'in_signing', next } : { status: 'completed' };
}
