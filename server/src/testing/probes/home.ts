import { chatAs, startDirect } from '../chat';
import { addDocument } from '../documents';
import type { Probes } from './probe';
import { pendingPlace } from './shifts';

export const homeProbes: Probes = {
  'GET /home': (company) => ({
    async addRow() {
      const { hr } = company;
      await hr.call('POST /tasks', { body: { title: 'Count the stock' } });
      await addDocument(hr, { signerIds: [hr.id] });
      const { as: colleague } = await pendingPlace(company);
      await (await chatAs(colleague)).say(await startDirect(colleague, hr), 'Hello');
    },
  }),
};
