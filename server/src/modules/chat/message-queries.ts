import { toIso } from '@allone/domain/calendar';
import { quoteOf, seenFrom, type Message, type Quote } from '@allone/domain/chat';
import { mediaUrl, type Media } from '@allone/domain/media';
import type { Person } from '@allone/domain/staff';
import { compact, groupBy } from 'es-toolkit';
import { describeMedia } from '#modules/media/index';
import { peopleByIds } from '#modules/staff/index';
import type { Db, Row } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';

export type MessageRow = Omit<Row<'messages'>, 'companyId' | 'mentionedIds'>;

/** The messages that a person may read: those of their conversations, from when they joined. */
export const selectReadable = (db: Db, userId: string) =>
  db
    .selectFrom('messages')
    .innerJoin('conversationMembers as member', (join) =>
      join
        .onRef('member.conversationId', '=', 'messages.conversationId')
        .on('member.userId', '=', userId)
        .onRef('member.joinedSeq', '<=', 'messages.seq'),
    );

function findReadable(db: Db, userId: string, id: string) {
  return selectReadable(db, userId)
    .selectAll('messages')
    .select('member.joinedSeq')
    .where('messages.id', '=', id)
    .executeTakeFirst();
}

export async function requireReadable({ db, actor }: Reading, id: string) {
  const row = await findReadable(db, actor.id, id);
  if (!row) throw notFound('Message');
  return row;
}

/** One message, or null unless that person may read it. */
export async function findMessage(db: Db, userId: string, id: string): Promise<Message | null> {
  const row = await findReadable(db, userId, id);
  return row ? seenFrom(row.joinedSeq, await presentOne(db, row)) : null;
}

export async function presentOne(db: Db, row: MessageRow): Promise<Message> {
  const [message] = await presentMessages(db, [row]);
  if (!message) throw notFound('Message');
  return message;
}

/** A quote is looked up at each read and never stored, so a recall leaves no copy behind. */
export async function presentMessages(db: Db, rows: MessageRow[]): Promise<Message[]> {
  const quoted = await quotedBy(db, rows);
  const all = [...rows, ...quoted];
  const people = await peopleByIds(
    db,
    all.map(({ senderId }) => senderId),
  );
  const media = await describeMedia(db, compact(all.map(attachmentKeyOf)));
  const present = (row: MessageRow, replyTo: Quote | null) => {
    const sender = people.get(row.senderId);
    if (!sender) throw notFound('Sender');
    const attachment = media.get(attachmentKeyOf(row) ?? '') ?? null;
    return presentMessage(row, { sender, attachment, replyTo });
  };

  return rows.map((row) => {
    const source = quoted.find(
      ({ conversationId, seq }) => conversationId === row.conversationId && seq === row.replyToSeq,
    );
    return present(row, source ? quoteOf(present(source, null)) : null);
  });
}

const attachmentKeyOf = (row: MessageRow) => row.imageKey ?? row.fileKey;

function quotedBy(db: Db, rows: MessageRow[]) {
  const places = rows.flatMap(({ conversationId, replyToSeq: seq }) =>
    seq === null ? [] : { conversationId, seq },
  );
  return messagesAt(db, places);
}

export async function messagesAt(
  db: Db,
  places: Pick<MessageRow, 'conversationId' | 'seq'>[],
): Promise<MessageRow[]> {
  const [first, ...rest] = Object.entries(groupBy(places, (place) => place.conversationId)).map(
    ([conversationId, own]) =>
      db
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', '=', conversationId)
        .where(
          'seq',
          'in',
          own.map(({ seq }) => seq),
        ),
  );
  return first ? first.unionAll(rest).execute() : [];
}

function presentMessage(
  row: MessageRow,
  parts: { sender: Person; attachment: Media | null; replyTo: Quote | null },
): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    version: row.changedSeq ?? row.seq,
    tempId: row.tempId,
    senderId: row.senderId,
    sender: parts.sender,
    text: row.text,
    imageUrl: mediaUrl(row.imageKey),
    attachment: parts.attachment,
    mentions: row.mentions ?? [],
    replyTo: parts.replyTo,
    isForwarded: row.isForwarded,
    reactions: row.reactions ?? [],
    notice: row.notice,
    sentAt: toIso(row.sentAt),
    editedAt: row.editedAt === null ? null : toIso(row.editedAt),
    recalledAt: row.recalledAt === null ? null : toIso(row.recalledAt),
    state: 'sent',
    readBy: [],
  };
}
