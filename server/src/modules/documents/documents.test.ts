import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDocument, drawing, signingBy } from '#testing/documents';
import { imageFile, pdfFile, upload } from '#testing/files';
import { kindsFor } from '#testing/notifications';
import { signedPdfFile } from '#testing/signed-pdf';
import { setUp } from '#testing/vitest';

async function withTwoSigners() {
  const world = await setUp();
  const [first, second] = [await world.company.hire(), await world.company.hire()];
  const document = await addDocument(world.hr, { signerIds: [first.id, second.id] });
  const params = { id: document.id };
  const read = (person = world.hr) => person.call('GET /documents/:id', { params });
  return { ...world, first, second, document, params, read };
}

const sign = async (person, params) =>
  person.call('POST /documents/:id/sign', { params, body: await signingBy(person) });
const statuses = ({ signatureRequests }) => signatureRequests.map(({ status }) => status);

test('signers sign in order, each told in turn, until it is completed', async () => {
  const { hr, first, second, document, params, read } = await withTwoSigners();
  expect(document.fileHash).toBe(createHash('sha256').update(pdfFile().bytes).digest('hex'));
  expect(statuses(document)).toEqual(['pending', 'waiting']);
  expect((await read(second)).actions).toEqual(['open']);
  expect(await kindsFor(second)).toEqual([]);

  expect(statuses(await sign(first, params))).toEqual(['signed', 'pending']);
  const toSign = (person) => person.call('GET /documents', { query: { toSign: true } });
  expect((await toSign(first)).items).toEqual([]);
  expect((await toSign(second)).items).toMatchObject([{ actions: ['open', 'sign'] }]);
  expect(await kindsFor(second)).toEqual(['documents.toSign']);

  const done = await sign(second, params);
  expect(done.status).toBe('completed');
  expect(done.signatureRequests).toMatchObject([
    { signedAt: '2027-01-12T01:00:00.000Z', deviceInfo: null },
    { signatureImageUrl: expect.stringMatching(/^data:image\/png/), deviceInfo: 'Test phone' },
  ]);
  expect(await kindsFor(hr)).toEqual(['documents.completed']);
  expect((await hr.refusal('DELETE /documents/:id', { params })).status).toBe(409);
  const renamed = await hr.refusal('PATCH /documents/:id', { params, body: { title: 'Other' } });
  expect(renamed.fields).toHaveProperty('title');
});

test('out of turn, without the password or without a drawing, nothing changes', async () => {
  const { hr, clock, first, second, document, params, read } = await withTwoSigners();
  const attempt = (person, body) => person.refusal('POST /documents/:id/sign', { params, body });

  expect(await attempt(second, await signingBy(second))).toMatchObject({ code: 'not_your_turn' });
  expect((await attempt(hr, await signingBy(hr))).status).toBe(403);
  const wrong = await first.refusal('POST /auth/reverify', { body: { password: 'not the one' } });
  expect(wrong.status).toBe(400);

  const right = await signingBy(first);
  const { reverifyToken: somebodyElses } = await signingBy(second);
  expect((await attempt(first, { ...right, reverifyToken: somebodyElses })).status).toBe(400);
  const empties = [await drawing(''), await drawing('M50 50h1'), 'data:image/png;base64,AAAA', ''];
  const svg = '<svg width="99" height="99"><path d="M0 0L90 90" stroke="black"/></svg>';
  for (const signature of [...empties, `data:image/png;base64,${btoa(svg)}`]) {
    const { fields } = await attempt(first, { ...right, signature });
    expect(fields).toEqual({ signature: 'Draw your signature' });
  }
  clock.set('2027-01-12T08:02:01+07:00');
  expect((await attempt(first, right)).fields).toHaveProperty('reverifyToken');
  expect(await read()).toEqual(document);
});

test('one password entry gives one signature, also when sent twice at once', async () => {
  const { hr, first, params, read } = await withTwoSigners();
  const body = await signingBy(first);
  const send = () => first.send('POST /documents/:id/sign', { params, body });
  const replies = await Promise.all([send(), send()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(statuses(await read())).toEqual(['signed', 'pending']);

  const { id } = await addDocument(hr, { signerIds: [first.id] });
  const again = await first.refusal('POST /documents/:id/sign', { params: { id }, body });
  expect(again.fields).toHaveProperty('reverifyToken');
});

test('a stored file that was altered blocks signing', async () => {
  const { server, company, first, second, params, read } = await withTwoSigners();
  await sign(first, params);
  const before = await read();
  const { fileKey } = await company.db().selectFrom('documents').selectAll().executeTakeFirst();
  await server.services.media.put(company.id, fileKey, pdfFile({ pages: 2 }).bytes);

  const body = await signingBy(second);
  const refusal = await second.refusal('POST /documents/:id/sign', { params, body });
  expect(refusal).toMatchObject({ status: 409, code: 'file_changed' });
  expect(await read()).toEqual(before);
});

test('a PDF that was signed elsewhere is signed here, and its own signature still holds', async () => {
  const { server, company, hr } = await setUp();
  const signer = await company.hire();
  const file = signedPdfFile();
  const key = await upload(hr, file, 'pdf');
  const { id } = await addDocument(hr, { fileKey: key, signerIds: [signer.id] });

  expect(await sign(signer, { id })).toMatchObject({
    status: 'completed',
    pageCount: 1,
    fileHash: createHash('sha256').update(file.bytes).digest('hex'),
  });
  const { url } = await signer.call('GET /media/:key/url', { params: { key } });
  const stored = Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
  expect(file.signatureHoldsIn(stored)).toBe(true);
  expect(file.signatureHoldsIn(Buffer.concat([stored, Buffer.from(' ')]))).toBe(false);
});

test('a decline needs a reason and ends the signing', async () => {
  const { hr, first, second, params } = await withTwoSigners();
  const decline = (reason) => ['POST /documents/:id/decline', { params, body: { reason } }];
  expect((await first.refusal(...decline(' '))).status).toBe(400);
  expect(await first.call(...decline('Wrong salary'))).toMatchObject({
    status: 'declined',
    signatureRequests: [{ declineReason: 'Wrong salary' }, { status: 'waiting' }],
  });
  expect((await second.refusal(...decline('Me too'))).code).toBe('declined');
  expect(await kindsFor(hr)).toEqual(['documents.declined']);
});

test('a document and its file open only for signers, HR and those it is shared with', async () => {
  const { company, hr, second, document, params } = await withTwoSigners();
  const sales = await hr.call('POST /departments', { body: { name: 'Sales' } });
  const people = {
    second,
    seller: await company.hire({ departmentId: sales.id }),
    manager: await company.hire({ role: 'manager' }),
    director: await company.hire({ role: 'leadership' }),
  };
  const key = document.fileUrl.split('/')[3];

  async function accessOf(person) {
    const page = await person.send('GET /documents/:id', { params });
    const link = await person.send('GET /media/:key/url', { params: { key } });
    const listed = (await person.call('GET /documents')).items.length;
    const folders = (await person.call('GET /documents/folders')).items.length;
    expect([listed, folders]).toEqual(page.ok ? [1, 1] : [0, 0]);
    const { fileHash, signatureRequests = [] } = await page.json();
    expect([Boolean(fileHash), signatureRequests.length > 0]).toEqual([link.ok, link.ok]);
    return link.ok ? 'open' : page.ok ? 'title' : 'none';
  }
  const access = () => Promise.all(Object.values(people).map(accessOf));
  const share = (body) => hr.call('PATCH /documents/:id', { params, body });

  expect(await access()).toEqual(['open', 'none', 'none', 'title']);
  const halfAsked = { params, body: { departmentId: sales.id } };
  expect((await hr.refusal('PATCH /documents/:id', halfAsked)).fields).toHaveProperty('audience');
  await share({ audience: 'department', departmentId: sales.id });
  expect(await access()).toEqual(['open', 'open', 'none', 'title']);
  await share({ audience: 'everyone' });
  expect(await access()).toEqual(['open', 'open', 'open', 'open']);
  const edit = await people.director.refusal('PATCH /documents/:id', { params, body: {} });
  expect(edit.status).toBe(403);
});

test('when a signer leaves, HR is told and replaces them on the record', async () => {
  const { company, hr, first, second, params, read } = await withTwoSigners();
  await hr.call('PATCH /users/:id', { params: { id: first.id }, body: { status: 'disabled' } });
  expect(await kindsFor(hr)).toEqual(['documents.signerLeft']);
  expect(statuses(await read())).toEqual(['pending', 'waiting']);

  const replace = (signer, { id }) => [
    'POST /documents/:id/replace-signer',
    { params, body: { signerId: signer.id, replacementId: id } },
  ];
  expect((await hr.refusal(...replace(first, second))).code).toBe('already_a_signer');
  const standIn = await company.hire({ fullName: 'Võ Thị Lan' });
  await hr.call(...replace(first, standIn));
  expect(await kindsFor(standIn)).toEqual(['documents.toSign']);
  expect(statuses(await sign(standIn, params))).toEqual(['signed', 'pending']);
  expect((await hr.refusal(...replace(standIn, hr))).code).toBe('already_answered');

  const entries = await company.db().selectFrom('auditEntries').selectAll().execute();
  expect(entries.find(({ action }) => action === 'document.signer_replaced')).toMatchObject({
    before: { signer: first.fullName },
    after: { signer: 'Võ Thị Lan' },
  });
});

test("the hand-over gives all of a leaver's turns to the successor", async () => {
  const { company, hr, first, second, read } = await withTwoSigners();
  await addDocument(hr, { title: 'Receipt', signerIds: [second.id, first.id] });
  const successor = await company.hire();
  const params = { id: first.id };
  await hr.call('PATCH /users/:id', { params, body: { status: 'disabled' } });
  const held = async () => JSON.stringify(await hr.call('GET /users/:id/hand-over', { params }));
  expect(await held()).toContain('Receipt');

  const body = { kind: 'documents', successorId: successor.id };
  await hr.call('POST /users/:id/hand-over', { params, body });
  expect(await held()).not.toContain('Receipt');
  expect((await read()).signatureRequests[0]).toMatchObject({
    signerId: successor.id,
    status: 'pending',
  });
  expect(await kindsFor(successor)).toEqual(['documents.toSign']);
});

test('a draft keeps its bytes and names, is sent once, and may be deleted unsigned', async () => {
  const { server, company, hr } = await setUp();
  const signer = await company.hire();
  const file = pdfFile({ pages: 3, name: '劳动合同 عقد.pdf' });
  const fields = { title: '劳动合同 عقد', folder: 'Hợp đồng' };
  const fileKey = await upload(hr, file);
  const draft = await hr.call('POST /documents', { body: { ...fields, fileKey } });
  expect(draft).toMatchObject({ ...fields, status: 'draft', fileHash: null, pageCount: 3 });

  const request = { params: { id: draft.id }, body: { signerIds: [signer.id] } };
  await hr.call('POST /documents/:id/send', request);
  expect((await hr.refusal('POST /documents/:id/send', request)).code).toBe('already_sent');
  const { url } = await signer.call('GET /media/:key/url', { params: { key: fileKey } });
  expect(Buffer.from(await (await fetch(server.url + url)).arrayBuffer())).toEqual(file.bytes);

  await hr.call('DELETE /documents/:id', { params: request.params });
  expect(await kindsFor(signer)).toEqual([]);

  const refused = async (body) =>
    (await hr.refusal('POST /documents', { body: { ...fields, fileKey, ...body } })).fields;
  expect(await refused({ fileKey: await upload(hr, await imageFile()) })).toHaveProperty('fileKey');
  expect(await refused({ signerIds: [signer.id, signer.id] })).toHaveProperty('signerIds');
  expect(await refused({ audience: 'department' })).toHaveProperty('departmentId');
  expect((await hr.call('GET /documents')).items).toEqual([]);
});
