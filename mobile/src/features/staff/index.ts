export { DepartmentField } from './pickers/department-field';
export { PeopleSheet } from './pickers/people-sheet';
export { PersonChip } from './pickers/person-chip';
export { PersonField } from './pickers/person-field';
export { PersonCard } from './person-card';
export { nameOf, PersonAvatar, PersonRow } from './person-row';
export { useStaffPlaces } from './places';
export { useDepartments } from './use-departments';
