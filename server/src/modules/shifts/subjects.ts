import type { NotificationSubject } from '@allone/domain/notifications';
import type { SubjectSource } from '#modules/notifications/index';
import { dateLabel, rangeLabel, shiftLabel } from './labels';
import { selectLeave } from './leave/leave-queries';

function byId<Row extends { id: string }>(
  rows: Row[],
  describe: (row: Row) => NotificationSubject,
) {
  return new Map(rows.map((row) => [row.id, describe(row)]));
}

const MY_SHIFTS = '/shifts?view=mine';

const slots: SubjectSource = {
  kinds: [
    'shifts.approved',
    'shifts.rejected',
    'shifts.assigned',
    'shifts.removed',
    'shifts.cancelled',
    'shifts.calledOff',
    'shifts.coverAsked',
    'shifts.coverTaken',
  ],
  async describe({ db }, ids) {
    const found = db.selectFrom('shiftSlots').select(['id', 'name', 'date', 'removedAt']);
    return byId(await found.where('id', 'in', ids).execute(), (slot) => ({
      title: shiftLabel(slot),
      path: slot.removedAt === null ? `/shifts/slots/${slot.id}` : MY_SHIFTS,
    }));
  },
};

const patterns: SubjectSource = {
  kinds: ['shifts.patternChanged'],
  async describe({ db }, ids) {
    const found = db.selectFrom('shiftPatterns').select(['id', 'name']).where('id', 'in', ids);
    return byId(await found.execute(), ({ name }) => ({ title: name, path: MY_SHIFTS }));
  },
};

const exceptions: SubjectSource = {
  kinds: ['shifts.standIn', 'shifts.stoodDown'],
  async describe({ db, actor }, ids) {
    const found = db.selectFrom('patternExceptions').select(['id', 'kind', 'shift', 'reason']);
    const rows = await found.where('id', 'in', ids).where('userId', '=', actor.id).execute();
    // A stand-in is not told why, as the reason is about the person whom they replace.
    return byId(rows, ({ kind, shift, reason }) => ({
      title: kind === 'skipped' ? `${shiftLabel(shift)}: ${reason}` : shiftLabel(shift),
      path: MY_SHIFTS,
    }));
  },
};

const leave: SubjectSource = {
  kinds: [
    'shifts.leaveApproved',
    'shifts.leaveRejected',
    'shifts.teamLeaveApproved',
    'shifts.leaveWithdrawn',
  ],
  async describe({ db, actor }, ids) {
    const rows = await selectLeave(db)
      .innerJoin('users', 'users.id', 'leaveRequests.userId')
      .select('fullName')
      .where('leaveRequests.id', 'in', ids)
      .execute();
    return byId(rows, (row) =>
      row.userId === actor.id
        ? { title: rangeLabel(row), path: '/shifts/leave' }
        : {
            title: `${row.fullName}, ${rangeLabel(row)}`,
            path: `/shifts/leave/team?date=${row.from}`,
          },
    );
  },
};

const holidays: SubjectSource = {
  kinds: ['shifts.holidayAdded'],
  async describe({ db }, ids) {
    const found = db.selectFrom('holidays').select(['id', 'name', 'date']).where('id', 'in', ids);
    return byId(await found.execute(), (day) => ({
      title: shiftLabel(day),
      path: '/shifts/holidays',
    }));
  },
};

const formerHolidays: SubjectSource = {
  kinds: ['shifts.holidayRemoved'],
  describe: async (_, dates) =>
    new Map(dates.map((date) => [date, { title: dateLabel(date), path: '/shifts/holidays' }])),
};

export const subjectSources = [slots, patterns, exceptions, leave, holidays, formerHolidays];
