import { addDays, instantAt, type Instant } from '@allone/domain/calendar';
import sharp from 'sharp';
import { markRead, react, sendMessage, startConversation, updateGroup } from '#modules/chat/index';
import { prepareUpload, storeMedia } from '#modules/media/index';
import { newId } from '#platform/ids';
import { scriptsFor, type Line, type Script } from './chat-scripts';
import { chance, type Sample, type SamplePerson } from './sample';

const PRICES = 'Tea,Pack,USD\nJasmine,100 g,4.20\nLotus,100 g,6.80\nOolong,100 g,5.10\n';

const tin = (x: number, colour: string) =>
  `<rect x="${x}" y="190" width="170" height="270" rx="14" fill="${colour}"/>
   <rect x="${x - 6}" y="160" width="182" height="52" rx="10" fill="#d9b45b"/>
   <path d="M${x + 85} 280q55 55 0 115q-55 -60 0 -115" fill="#f6efdc"/>`;

const SKETCH = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#f6efdc"/>
  <rect x="60" y="110" width="680" height="390" rx="20" fill="#8f2a2a"/>
  ${tin(105, '#2f6b4f')}${tin(315, '#c9733a')}${tin(525, '#35507d')}</svg>`;

export async function addChat(sample: Sample) {
  if (await sample.db.selectFrom('messages').select('id').limit(1).executeTakeFirst()) return;
  for (const script of scriptsFor(sample.hr.fullName, sample.director.fullName)) {
    await play(sample, script);
  }
}

async function play(sample: Sample, script: Script) {
  const { company, today, now, people, act } = sample;
  const momentOf = ({ daysAgo, time }: Line) =>
    instantAt(company.zone, addDays(today, -daysAgo), time);
  const lines = script.lines.filter((line) => momentOf(line) <= now);
  const { among } = script;
  const members =
    typeof among === 'string'
      ? people.filter(({ department }) => department === among)
      : among.flatMap((name) => people.filter(({ fullName }) => fullName === name));
  const [head] = members;
  if (!head || !lines[0]) return;
  const conversationId = await open(sample, script, members, head, momentOf(lines[0]));

  let previous: { id: string; seq: number } | undefined;
  for (const line of lines) {
    const sender = members.find(({ fullName }) => fullName === line.from);
    if (!sender) continue;
    const at = momentOf(line);
    const message = {
      tempId: newId(),
      conversationId,
      text: line.text,
      replyToId: line.isReply && previous?.id,
      mentionIds: members.map(({ id }) => id),
      ...(await attachmentOf(sample, sender, line)),
    };
    const { id, seq } = await act(sender, at, (change) => sendMessage(change, message));
    previous = { id, seq };

    const others = members.filter((member) => member !== sender);
    // The latest lines have not reached everybody yet.
    const isRecent = lines.slice(-2).includes(line);
    const readers = others.filter(
      (one) => !isRecent || (one.email === null && chance(one.fullName, line.time) < 0.6),
    );
    const emoji = line.likedWith;
    await Promise.all([
      ...[sender, ...readers].map((reader) =>
        act(reader, at, (change) => markRead(change, { conversationId, seq })),
      ),
      ...readers.slice(0, 3).map(async (fan) => {
        if (emoji)
          await act(fan, at, (change) =>
            react(change, { params: { id }, body: { emoji, on: true } }),
          );
      }),
    ]);
  }
}

function open(
  { act }: Sample,
  script: Script,
  members: SamplePerson[],
  head: SamplePerson,
  at: Instant,
) {
  const { among, title, announcement } = script;
  return act(head, at, async (change) => {
    const memberIds = members.map(({ id }) => id);
    const body = { type: title ? 'group' : 'direct', title, memberIds } as const;
    const id =
      typeof among === 'string'
        ? head.departmentId
        : (await startConversation(change, { body })).id;
    if (announcement) await updateGroup(change, { params: { id }, body: { announcement } });
    return id;
  });
}

async function attachmentOf({ services, company }: Sample, sender: SamplePerson, { attach }: Line) {
  if (!attach) return {};
  const upload =
    attach === 'picture'
      ? await prepareUpload(
          { name: 'tins.png', bytes: await sharp(Buffer.from(SKETCH)).png().toBuffer() },
          'image',
        )
      : await prepareUpload({ name: 'Export prices.csv', bytes: Buffer.from(PRICES) }, 'file');
  const { key } = await storeMedia(services.unattended(company), sender.id, upload);
  return attach === 'picture' ? { imageKey: key } : { fileKey: key };
}
