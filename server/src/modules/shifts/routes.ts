import { wholeList } from '#platform/database/index';
import { write, type Feature } from '#platform/features/index';
import { acceptCover, declineCover } from './cover/answer-cover';
import { askForCover, offerPlace, withdrawCover } from './cover/ask-for-cover';
import { listInvitations } from './cover/cover-queries';
import { listFreePeople } from './cover/free-people';
import { addHoliday, holidaysIn, removeHoliday } from './leave/holidays';
import { leaveCalendar, listOwnLeave, listTeamLeave, previewCost } from './leave/list-leave';
import { requestLeave, withdrawLeave } from './leave/request-leave';
import { assignPattern, unassignPattern } from './patterns/assign-pattern';
import { createPattern, removePattern, updatePattern } from './patterns/edit-patterns';
import { removeFromPatternShift, restorePatternShift } from './patterns/exceptions';
import { getPattern, patternsInUse, presentPatterns } from './patterns/pattern-queries';
import { assignToSlot, removeFromSlot } from './places/assign';
import { decideRegistration } from './places/decide-registration';
import { cancelRegistration, register } from './places/register';
import { copyLastWeek } from './roster/copy-week';
import { listOwnDays } from './roster/own-days';
import { listRoster } from './roster/roster';
import { getSlot, listSlots } from './slots/calendar';
import { callOffSlot, resizeSlot } from './slots/edit-slots';
import { createSlot, publishSlots } from './slots/publish-slots';
import { requireSlot } from './slots/slot-queries';
import { createTemplate, removeTemplate, updateTemplate } from './templates/edit-templates';
import { requireTemplate, templatesInUse } from './templates/template-queries';

export const routes: Feature['routes'] = {
  'GET /shifts/templates': async ({ db }) => wholeList(await templatesInUse(db)),
  'GET /shifts/templates/:id': ({ db }, { params }) => requireTemplate(db, params.id),
  'POST /shifts/templates': write(createTemplate),
  'PATCH /shifts/templates/:id': write(updateTemplate),
  'DELETE /shifts/templates/:id': write(removeTemplate),

  'GET /shifts/slots': listSlots,
  'GET /shifts/slots/:id': (context, { params }) => getSlot(context, params.id),
  'POST /shifts/slots': write(createSlot),
  'POST /shifts/slots/publish': write(publishSlots),
  'PATCH /shifts/slots/:id': write(resizeSlot),
  'DELETE /shifts/slots/:id': write(callOffSlot),

  'POST /shifts/slots/:id/register': write((change, { params }) => register(change, params.id)),
  'POST /shifts/slots/:id/assign': write(assignToSlot),
  'POST /shifts/registrations/:id/approve': write((change, { params }) =>
    decideRegistration(change, params.id, { approved: true }),
  ),
  'POST /shifts/registrations/:id/reject': write((change, { params, body }) =>
    decideRegistration(change, params.id, { approved: false, note: body?.reason }),
  ),
  'POST /shifts/registrations/:id/cancel': write((change, { params }) =>
    cancelRegistration(change, params.id),
  ),
  'POST /shifts/registrations/:id/remove': write(removeFromSlot),

  'GET /shifts/patterns': async (context) =>
    wholeList(await presentPatterns(context, await patternsInUse(context.db))),
  'GET /shifts/patterns/:id': (context, { params }) => getPattern(context, params.id),
  'POST /shifts/patterns': write(createPattern),
  'PATCH /shifts/patterns/:id': write(updatePattern),
  'DELETE /shifts/patterns/:id': write(removePattern),
  'POST /shifts/patterns/:id/assign': write(assignPattern),
  'POST /shifts/patterns/:id/unassign': write(unassignPattern),

  'GET /shifts/mine': async (context, { query }) => wholeList(await listOwnDays(context, query)),
  'GET /shifts/roster': listRoster,
  'POST /shifts/roster/copy': copyLastWeek,
  'POST /shifts/roster/remove': write(removeFromPatternShift),
  'POST /shifts/roster/restore': write(restorePatternShift),

  'GET /shifts/slots/:id/free': async (context, { params }) =>
    wholeList(await listFreePeople(context, await requireSlot(context.db, params.id))),
  'POST /shifts/slots/:id/cover': write(askForCover),
  'POST /shifts/registrations/:id/offer': write((change, { params }) =>
    offerPlace(change, params.id),
  ),
  'GET /shifts/covers': async (context) => wholeList(await listInvitations(context)),
  'POST /shifts/covers/:id/accept': write((change, { params }) => acceptCover(change, params.id)),
  'POST /shifts/covers/:id/decline': write((change, { params }) => declineCover(change, params.id)),
  'DELETE /shifts/covers/:id': write((change, { params }) => withdrawCover(change, params.id)),

  'GET /shifts/leave': listOwnLeave,
  'GET /shifts/leave/cost': previewCost,
  'GET /shifts/leave/team': listTeamLeave,
  'GET /shifts/leave/calendar': leaveCalendar,
  'POST /shifts/leave': write(requestLeave),
  'POST /shifts/leave/:id/withdraw': write((change, { params }) =>
    withdrawLeave(change, params.id),
  ),
  'GET /shifts/holidays': async ({ db }, { query: { year } }) =>
    wholeList(await holidaysIn(db, { from: `${year}-01-01`, to: `${year}-12-31` })),
  'POST /shifts/holidays': write(addHoliday),
  'DELETE /shifts/holidays/:id': write(removeHoliday),
};
