import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDocument } from '#testing/documents';
import { checkIn } from '#testing/ten-people';
import { addOffice, setUp } from '#testing/vitest';

test("Home follows a new company's set-up, and holds what waits for each person", async () => {
  const { company, hr } = await setUp();
  const steps = async () => (await hr.call('GET /home')).setUp;
  expect(await steps()).toEqual({ site: false, people: false, hours: false, checkIn: false });

  const site = await addOffice(company);
  const manager = await company.hire({ role: 'manager' });
  const worker = await company.hire({ managerId: manager.id });
  expect(await steps()).toEqual({ site: true, people: true, hours: false, checkIn: false });
  expect((await worker.call('GET /home')).setUp).toBeNull();

  const times = {
    name: 'Shop',
    startTime: '09:00',
    endTime: '13:00',
    siteId: site.id,
    capacity: 1,
  };
  const template = await hr.call('POST /shifts/templates', { body: times });
  const slot = await hr.call('POST /shifts/slots', {
    body: { templateId: template.id, date: '2027-01-12' },
  });
  await hr.call('POST /shifts/slots/:id/assign', {
    params: { id: slot.id },
    body: { userIds: [worker.id] },
  });
  await checkIn(worker);
  expect(await steps()).toBeNull();

  await manager.call('POST /tasks', {
    body: { title: 'Stock', assigneeId: worker.id, dueAt: '2027-01-11' },
  });
  await addDocument(hr, { signerIds: [worker.id, manager.id] });
  await worker.call('POST /shifts/leave', {
    body: { type: 'paid', from: '2027-02-01', to: '2027-02-01' },
  });
  const chat = await manager.call('POST /conversations', {
    body: { type: 'direct', memberIds: [worker.id] },
  });
  const socket = await manager.connect();
  await socket.send('message:send', { tempId: randomUUID(), conversationId: chat.id, text: 'Hi' });
  await socket.next('message:ack');

  expect(await worker.call('GET /home')).toMatchObject({
    attendance: { openRecord: { late: false } },
    shifts: { shifts: [{ name: 'Shop' }] },
    tasks: { open: 1, overdue: 1 },
    unreadMessages: 1,
    documentsToSign: 1,
    requestsToDecide: 0,
  });
  expect(await manager.call('GET /home')).toMatchObject({
    tasks: { open: 0 },
    unreadMessages: 0,
    documentsToSign: 0,
    requestsToDecide: 1,
  });
});
