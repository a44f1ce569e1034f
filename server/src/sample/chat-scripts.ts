import type { ReactionEmoji } from '@allone/domain/chat';

export interface Line {
  daysAgo: number;
  time: string;
  from: string;
  text?: string;
  attach?: 'picture' | 'file';
  /** Quotes the line before. */
  isReply?: true;
  likedWith?: ReactionEmoji;
}

export interface Script {
  /** A department's name, or the members: two for a direct chat, else the owner first. */
  among: string | string[];
  title?: string;
  announcement?: string;
  lines: Line[];
}

const LINA = 'Lina Okafor';
const DUC = 'Nguyễn Minh Đức';
const SOFIA = 'Sofia Álvarez';
const PRIYA = 'Priya Raman';
const WANG = '王小明';
const HUNG = 'Lê Văn Hùng';
const GRACE = 'Grace Tan';

const line = (daysAgo: number, time: string, from: string, text: string, more?: Partial<Line>) => ({
  daysAgo,
  time,
  from,
  text,
  ...more,
});

export function scriptsFor(hr: string, director: string): Script[] {
  return [
    {
      among: 'Sales',
      announcement: 'The pipeline review is on Fridays at 10:00. Update your deals the day before.',
      lines: [
        line(
          3,
          '09:05',
          LINA,
          'The hotel chain has signed for a full year. Well done, all of you.',
          { likedWith: '❤️' },
        ),
        line(3, '09:09', SOFIA, 'They want the first delivery before the holidays.'),
        line(1, '14:20', 'Tom Becker', 'Does anyone have the export price list to hand?'),
        line(1, '14:26', SOFIA, '', { attach: 'file', isReply: true, likedWith: '🙏' }),
        line(0, '08:35', LINA, `@${DUC} can you take the call with the café in District 3?`),
      ],
    },
    {
      among: [PRIYA, LINA, DUC, WANG, GRACE, HUNG, director],
      title: 'Gift box launch',
      lines: [
        line(2, '10:00', PRIYA, 'Here we keep everything about the new gift box.'),
        line(2, '10:12', WANG, 'A first sketch of the three tins:', {
          attach: 'picture',
          likedWith: '👍',
        }),
        line(2, '10:20', HUNG, 'We can pack 2,000 a week if the tins arrive by the 15th.'),
        line(2, '10:24', DUC, 'Khách sỉ đã đặt trước 600 hộp. That is 600 boxes ordered already.', {
          isReply: true,
        }),
        line(1, '16:40', GRACE, 'The Riverside shop has cleared its front table for it.'),
        line(1, '16:52', director, '@everyone thank you. This is our best launch so far.'),
      ],
    },
    {
      among: [LINA, DUC],
      lines: [
        line(1, '11:02', DUC, 'The café wants 8% off for a six-month order. May I agree?'),
        line(1, '11:10', LINA, 'Offer 6%, with free delivery.', { isReply: true }),
        line(1, '15:31', DUC, 'They took it.', { likedWith: '👍' }),
        line(1, '15:45', LINA, 'Good. Send me the contract when you have it.'),
      ],
    },
    {
      among: [hr, DUC],
      lines: [
        line(4, '13:15', DUC, 'Could I have a letter of employment for my bank?'),
        line(4, '13:48', hr, 'Of course. You can collect it tomorrow morning.'),
        line(4, '13:50', DUC, 'Thank you!'),
      ],
    },
    {
      among: [director, hr, LINA, HUNG, GRACE, 'Daniel Cho'],
      title: 'Managers',
      lines: [
        line(2, '08:45', hr, 'Please clear your open approvals before we close the timesheet.'),
        line(2, '09:30', HUNG, 'The factory is done.', { likedWith: '👍' }),
        line(1, '17:05', 'Daniel Cho', 'Budget drafts are due at the end of the month.'),
      ],
    },
    {
      among: 'Factory',
      announcement: 'Wear ear protection on line 2 until the new guard is fitted.',
      lines: [
        line(1, '06:20', 'Ivan Petrov', 'The sealer on line 2 is running again.', {
          likedWith: '🙏',
        }),
        line(
          1,
          '13:55',
          'Carlos Mendes',
          'Handover: 14 pallets done, and the jasmine is running low.',
        ),
      ],
    },
  ];
}
