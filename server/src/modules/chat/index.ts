import { mediaHolders } from '#modules/media/index';
import { departmentChanges, staffChanges } from '#modules/staff/index';
import { notFound } from '#platform/errors';
import { write, type Feature, type Staging, type Writing } from '#platform/features/index';
import type { Services } from '#platform/services';
import { editMessage, react, recallMessage } from './change-message';
import { chatMedia } from './chat-media';
import { listConversations, listMembers, requireConversation } from './conversation-queries';
import { addMembers, removeMember, updateGroup } from './groups/edit-group';
import { followDepartment, followStaff } from './groups/follow-staff';
import { listChanges, listMessages } from './history';
import { findMessage } from './message-queries';
import { updateSettings } from './own-settings';
import { markRead, tellTyping } from './read-marks';
import { createIndexer } from './search/indexer';
import { searchMessages } from './search/search-messages';
import { sendHandler, sendMessage } from './send-message';
import { startConversation } from './start-conversation';

export { indexEntryOf } from './search/index-entry';
export { countUnread } from './unread';
export { findMessage, markRead, react, sendMessage, startConversation, updateGroup };

/** For a reply that holds a message: saved for a repeat, its text would outlive a recall. */
function writeUnsaved<In, Out>(handler: (change: Writing, input: In) => Promise<Out>) {
  return (context: Staging, input: In) => context.write((change) => handler(change, input));
}

export function chatFeature(services: Services): Feature {
  const indexer = createIndexer(services);
  return {
    routes: {
      'GET /conversations': listConversations,
      'GET /conversations/:id': (context, { params }) => requireConversation(context, params.id),
      'POST /conversations': writeUnsaved(startConversation),
      'PATCH /conversations/:id': write(updateGroup),
      'PATCH /conversations/:id/settings': write(updateSettings),
      'GET /conversations/:id/members': listMembers,
      'POST /conversations/:id/members': write(addMembers),
      'DELETE /conversations/:id/members/:userId': write(removeMember),
      'GET /conversations/:id/messages': listMessages,
      'GET /conversations/:id/changes': listChanges,
      'GET /messages': searchMessages,
      async 'GET /messages/:id'({ db, actor }, { params }) {
        const message = await findMessage(db, actor.id, params.id);
        if (!message) throw notFound('Message');
        return message;
      },
      'PATCH /messages/:id': writeUnsaved(editMessage),
      'POST /messages/:id/recall': writeUnsaved(recallMessage),
      'PUT /messages/:id/reactions': writeUnsaved(react),
    },
    events: {
      'message:send': sendHandler(indexer),
      'message:read': { handle: writeUnsaved(markRead) },
      'message:typing': { handle: tellTyping },
    },
    sweeps: [indexer.resumeIndexing],
    provides: [
      staffChanges.provide(followStaff),
      departmentChanges.provide(followDepartment),
      mediaHolders.provide(chatMedia),
    ],
    stop: indexer.stop,
  };
}
