import type { Home } from '@allone/domain/home';
import { countWaiting } from '#modules/approvals/index';
import { attendanceStatusOf } from '#modules/attendance/index';
import { countUnread } from '#modules/chat/index';
import { countToSign } from '#modules/documents/index';
import { shiftsTodayOf } from '#modules/shifts/index';
import { countOwnTasks } from '#modules/tasks/index';
import type { Feature, Reading } from '#platform/features/index';
import { unfinishedSetUp } from './set-up';

async function getHome(context: Reading): Promise<Home> {
  return {
    attendance: await attendanceStatusOf(context),
    shifts: await shiftsTodayOf(context),
    tasks: await countOwnTasks(context),
    unreadMessages: await countUnread(context),
    documentsToSign: await countToSign(context),
    requestsToDecide: await countWaiting(context),
    setUp: await unfinishedSetUp(context),
  };
}

export const homeFeature: Feature = { routes: { 'GET /home': getHome } };
