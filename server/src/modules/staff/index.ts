import { write, type Feature } from '#platform/features/index';
import { createUser } from './create-user';
import {
  createDepartment,
  listDepartments,
  renameDepartment,
  requireDepartment,
} from './departments';
import { getUser, listUsers } from './list-users';
import { updateUser } from './update-user';

export { activeAdminIds, approversOf, leads, mayDecideFor, maySee } from './authority';
export {
  handOver,
  lastShiftEnd,
  staffChanges,
  type HandOverPart,
  type StaffChange,
  type StaffRecord,
} from './extension-points';
export { isAbove, managersOf, teamOf } from './reporting-lines';
export {
  findUserByLogin,
  loginKey,
  peopleByIds,
  presentPerson,
  presentUser,
  requireActiveUser,
  requireUser,
} from './user-queries';
export { createDepartment, createUser, requireDepartment, updateUser };

export const staffFeature: Feature = {
  routes: {
    'GET /users': listUsers,
    'GET /users/:id': getUser,
    // Its reply holds a password, so it is never saved for a repeat.
    'POST /users': (context, input) => context.write((change) => createUser(change, input)),
    'PATCH /users/:id': write(updateUser),
    'GET /departments': listDepartments,
    'GET /departments/:id': ({ db }, { params }) => requireDepartment(db, params.id),
    'POST /departments': write(createDepartment),
    'PATCH /departments/:id': write(renameDepartment),
  },
};
