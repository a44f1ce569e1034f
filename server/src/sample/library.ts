import { DAY } from '@allone/domain/calendar';
import { createBook, drawPages } from '#modules/library/index';
import { prepareUpload, storeMedia } from '#modules/media/index';
import { writePdf } from '#platform/pdf/index';
import type { Sample } from './sample';

/** Each page is a heading and its lines. The first is the cover. */
const books = [
  {
    title: 'Safety on the line',
    department: 'Factory',
    pages: [
      ['Safety on the line', 'For everyone who works in the factory'],
      [
        'Before you start',
        'Wear a hair net, gloves and closed shoes.',
        'Check that every guard is in place.',
      ],
      ['If a machine jams', 'Press the red stop button.', 'Never reach in. Call your line lead.'],
    ],
  },
  {
    title: 'Staff handbook',
    pages: [
      ['Staff handbook', 'Lotus Tea Company'],
      ['Welcome', 'We blend, pack and sell tea.', 'These pages tell you how we work.'],
      [
        'Your day',
        'Check in as you arrive, and out as you leave.',
        'If you forget, ask for a correction.',
      ],
      ['Shifts', 'Register for open shifts a week ahead.', 'You can cancel until 12 hours before.'],
      ['Leave', 'Ask for leave in the app.', 'If you are ill, call your manager first.'],
    ],
  },
];

export async function addLibrary({ db, services, company, now, hr, people, act }: Sample) {
  if (await db.selectFrom('books').select('id').limit(1).executeTakeFirst()) return;
  const context = services.unattended(company);

  await Promise.all(
    books.map(async ({ title, department, pages }, index) => {
      const bytes = writePdf(
        pages.map(([heading = '', ...lines], at) => ({ heading, lines, cover: at === 0 })),
      );
      const pdf = await storeMedia(context, hr.id, await prepareUpload({ name: title, bytes }));
      const member = people.find((person) => person.department === department);
      const body = { title, pdfUrl: pdf.key, departmentIds: member && [member.departmentId] };
      const book = await act(hr, now - (5 - index) * DAY, (change) => createBook(change, { body }));
      await drawPages(context, book.id);
    }),
  );
}
