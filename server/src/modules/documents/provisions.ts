import { mediaHolders } from '#modules/media/index';
import { notificationSubjects } from '#modules/notifications/index';
import { handOver, staffChanges } from '#modules/staff/index';
import { selectKnown, selectOpenable } from './document-queries';
import { reportLeavers, signaturesOfLeaver } from './replace-signer';

async function heldKeys(documents: ReturnType<typeof selectOpenable>, keys: string[]) {
  const rows = await documents.select('fileKey').where('fileKey', 'in', keys).execute();
  return rows.map(({ fileKey }) => fileKey);
}

export const provisions = [
  staffChanges.provide(reportLeavers),
  handOver.provide(signaturesOfLeaver),
  mediaHolders.provide({
    readable: (context, keys) => heldKeys(selectOpenable(context), keys),
    referenced: ({ db }, keys) => heldKeys(db.selectFrom('documents'), keys),
  }),
  notificationSubjects.provide({
    kinds: [
      'documents.toSign',
      'documents.completed',
      'documents.declined',
      'documents.signerLeft',
    ],
    async describe(context, ids) {
      const rows = await selectKnown(context)
        .select(['id', 'title'])
        .where('id', 'in', ids)
        .execute();
      return new Map(rows.map(({ id, title }) => [id, { title, path: `/documents/${id}` }]));
    },
  }),
];
