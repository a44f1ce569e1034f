import { can, type Role } from '../permissions';
import { hasAnswered, type DocumentStatus, type SignatureStatus } from './signing';

/** Who may open a document besides its signers and HR. */
export const documentAudiences = ['signers', 'department', 'everyone'] as const;
export type DocumentAudience = (typeof documentAudiences)[number];

export const documentActions = ['open', 'sign', 'edit', 'send', 'replaceSigner', 'delete'] as const;
export type DocumentAction = (typeof documentActions)[number];

interface SharedDocument {
  status: DocumentStatus;
  audience: DocumentAudience;
  departmentId: string | null;
}

export function actionsOnDocument(
  person: { id: string; role: Role; departmentId: string },
  { status, audience, departmentId }: SharedDocument,
  requests: readonly { signerId: string; status: SignatureStatus }[],
): DocumentAction[] {
  const isAdmin = can(person, 'administer');
  const own = requests.find(({ signerId }) => signerId === person.id);
  const isShared = audience === 'everyone' || departmentId === person.departmentId;

  const allowed: Record<DocumentAction, boolean> = {
    open: isAdmin || isShared || own !== undefined,
    sign: own?.status === 'pending',
    edit: isAdmin,
    send: isAdmin && status === 'draft',
    replaceSigner: isAdmin && status === 'in_signing',
    // Once somebody has answered, the document is their record too.
    delete: isAdmin && !requests.some(hasAnswered),
  };
  return documentActions.filter((action) => allowed[action]);
}
