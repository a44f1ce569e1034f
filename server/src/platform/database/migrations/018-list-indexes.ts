// Each holds all that a count over the whole company needs, so the count reads no rows.
export default /* sql */ `
drop index tasks_by_due_date;
create index tasks_by_due_date
  on tasks (company_id, due_date, place, id, status, priority, assignee_id);
create index assignments_by_pattern on pattern_assignments (company_id, pattern_id, to_date, crew);
`;
