import { HOUR, MINUTE } from '@allone/domain/calendar';
import { reactions } from '@allone/domain/feed';
import { addComment } from '#modules/comments/index';
import { createPost, react } from '#modules/feed/index';
import { chance, type Sample, type SamplePerson } from './sample';

interface Story {
  hoursAgo: number;
  author: SamplePerson;
  text: string;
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

export async function addFeed(sample: Sample) {
  if (await sample.db.selectFrom('posts').select('id').limit(1).executeTakeFirst()) return;

  for (const { hoursAgo, author, text, honour, comments = [] } of storiesOf(sample)) {
    const at = sample.now - hoursAgo * HOUR;
    const body = { kind: honour ? 'recognition' : 'normal', text, ...honour } as const;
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
