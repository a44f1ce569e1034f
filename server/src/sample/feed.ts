import { HOUR, MINUTE } from '@allone/domain/calendar';
import { reactions } from '@allone/domain/feed';
import { addComment } from '#modules/comments/index';
import { createPost, react } from '#modules/feed/index';
import { prepareUpload, storeMedia } from '#modules/media/index';
import { chance, type Sample, type SamplePerson } from './sample';

const TEA_HILLS = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30" width="1200" height="900">
  <path fill="#dcebf0" d="M0 0h40v30H0z"/>
  <circle fill="#f6d585" cx="29" cy="8" r="3.5"/>
  <path fill="#a9c9ae" d="M0 15Q9 6 19 13T40 11v19H0z"/>
  <path fill="#6aa874" d="M0 17q12 6 22-1t18 1v13H0z"/>
  <path fill="#3c8551" d="M0 23q10-7 22-1t18-1v9H0z"/>
  <path fill="#22633c" d="M0 26q14 4 24-1t16 1v4H0z"/>
</svg>`;

interface Story {
  hoursAgo: number;
  author: SamplePerson;
  text: string;
  picture?: string;
  honour?: { honoreeId: string; recognitionTitle: string };
  comments?: [SamplePerson, string][];
}

function storiesOf({ employee, manager, hr, director }: Sample): Story[] {
  return [
    {
      hoursAgo: 120,
      author: director,
      text: 'Our jasmine tea is now on the shelves of 40 more shops. Thank you all for a remarkable quarter.',
    },
    {
      hoursAgo: 70,
      author: hr,
      text: 'The new staff handbook is in the Library, under More. It takes five minutes to read.',
      comments: [
        [employee, 'Does the part on swapping shifts apply to Sales too?'],
        [hr, 'Yes, to everyone.'],
      ],
    },
    {
      hoursAgo: 26,
      author: employee,
      text: 'Tasting of the spring oolong in the kitchen on Friday at 15:00. Bring your own cup! 🍵',
      picture: TEA_HILLS,
      comments: [[manager, 'I will bring the biscuits.']],
    },
    {
      hoursAgo: 3,
      author: manager,
      text: 'Đức kept our largest customer through a late shipment, and won a second order from them in the same call.',
      honour: { honoreeId: employee.id, recognitionTitle: 'Colleague of the month' },
      comments: [[director, 'Well deserved.']],
    },
  ];
}

async function upload({ services, company }: Sample, { id }: SamplePerson, drawing: string) {
  const { default: sharp } = await import('sharp');
  const file = { name: 'hills.jpg', bytes: await sharp(Buffer.from(drawing)).jpeg().toBuffer() };
  return (await storeMedia(services.unattended(company), id, await prepareUpload(file))).key;
}

export async function addFeed(sample: Sample) {
  if (await sample.db.selectFrom('posts').select('id').limit(1).executeTakeFirst()) return;

  for (const { hoursAgo, author, text, picture, honour, comments = [] } of storiesOf(sample)) {
    const at = sample.now - hoursAgo * HOUR;
    const imageUrls = picture ? [await upload(sample, author, picture)] : [];
    const body = { kind: honour ? 'recognition' : 'normal', text, imageUrls, ...honour } as const;
    const { id } = await sample.act(author, at, (change) => createPost(change, { body }));

    const fans = sample.people.filter(({ fullName }) => chance(fullName, text) < 0.3);
    await Promise.all(
      fans.map((fan) => {
        const reaction = reactions[Math.floor(chance(text, fan.fullName) ** 2 * 3)] ?? null;
        return sample.act(fan, at, (change) =>
          react(change, { params: { id }, body: { reaction } }),
        );
      }),
    );
    for (const [index, [person, words]] of comments.entries()) {
      await sample.act(person, at + (index + 1) * 25 * MINUTE, (change) =>
        addComment(change, { body: { parentType: 'post', parentId: id, text: words } }),
      );
    }
  }
}
