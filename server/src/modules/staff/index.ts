import { mediaHolders } from '#modules/media/index';
import { wholeList } from '#platform/database/index';
import { write, type Feature } from '#platform/features/index';
import { createUser } from './create-user';
import { allDepartments, requireDepartment } from './department-queries';
import { disableLeavers } from './disable-leavers';
import { createDepartment, removeDepartment, renameDepartment } from './edit-departments';
import { handOver } from './extension-points';
import { directReports, handOverPart, listHoldings } from './hand-over';
import { countStaff, getUser, listUsers } from './list-users';
import { listManagers, listReports } from './org-chart';
import { catchUpSearch } from './people-search';
import { avatars, updateProfile } from './profile';
import { exportStaff, staffTemplate } from './staff-file/export-staff';
import { importStaff } from './staff-file/import-staff';
import { updateUser } from './update-user';

export {
  activeAdminIds,
  activeAdmins,
  approversOf,
  leads,
  mayDecideFor,
  maySee,
} from './authority';
export {
  departmentChanges,
  handOver,
  lastShiftEnd,
  staffChanges,
  type HandOverPart,
  type StaffChange,
  type StaffRecord,
} from './extension-points';
export { searchTextOf } from './people-search';
export { membersOf } from './department-queries';
export { isAbove, managersOf, teamOf, teamsOf } from './reporting-lines';
export { lockStaffList } from './save-staff';
export { prepareSlip, prepareSlips } from './slips';
export { loginKey } from './staff-record';
export {
  findUserByLogin,
  hasNeverSignedIn,
  peopleByIds,
  presentPerson,
  presentUser,
  requireActiveUser,
  requireUser,
  selectUsers,
} from './user-queries';
export { countStaff, createDepartment, createUser, requireDepartment, updateUser };

export const staffFeature: Feature = {
  routes: {
    'GET /users': listUsers,
    'GET /users/summary': ({ db }) => countStaff(db),
    'GET /users/chart': listReports,
    'GET /users/:id': getUser,
    'GET /users/:id/managers': listManagers,
    // The replies of these two hold passwords, so they are never saved for a repeat.
    'POST /users': (context, input) => context.write((change) => createUser(change, input)),
    'POST /users/import': importStaff,
    'GET /users/export': exportStaff,
    'GET /users/template': staffTemplate,
    'PATCH /users/:id': write(updateUser),
    'PATCH /me': write(updateProfile),
    'GET /users/:id/hand-over': listHoldings,
    'POST /users/:id/hand-over': write(handOverPart),
    'GET /departments': async ({ db }) => wholeList(await allDepartments(db)),
    'GET /departments/:id': ({ db }, { params }) => requireDepartment(db, params.id),
    'POST /departments': write(createDepartment),
    'PATCH /departments/:id': write(renameDepartment),
    'DELETE /departments/:id': write(removeDepartment),
  },
  sweeps: [disableLeavers, catchUpSearch],
  provides: [handOver.provide(directReports), mediaHolders.provide(avatars)],
};
