export default /* sql */ `
create table departments (
  company_id string not null references companies (id),
  id string not null,
  name string not null,
  name_key string not null,
  primary key (company_id, id),
  unique (company_id, name_key)
);

create table users (
  company_id string not null references companies (id),
  id string not null,
  full_name string not null,
  sort_name string not null,
  employee_code string not null,
  code_key string not null,
  email string,
  phone string,
  avatar_key string,
  job_title string,
  role string not null check (role in ('employee', 'manager', 'hr_admin', 'leadership')),
  department_id string not null,
  manager_id string,
  status string not null check (status in ('active', 'disabled')),
  start_date string,
  last_day string,
  attendance_exempt boolean not null default false,
  created_at instant not null,
  indexed_text string,
  primary key (company_id, id),
  unique (company_id, code_key),
  unique (company_id, email),
  foreign key (company_id, department_id) references departments (company_id, id),
  foreign key (company_id, manager_id) references users (company_id, id)
);
create index users_by_name on users (company_id, sort_name, id);
create index users_by_manager on users (company_id, manager_id, sort_name, id);
create index users_by_department on users (company_id, department_id, sort_name, id, status);
create index users_by_role on users (company_id, role, sort_name, id) where role <> 'employee';
create index users_who_left on users (company_id, status, sort_name, id) where status = 'disabled';
create index users_by_last_day on users (company_id, last_day) where last_day is not null;
create index users_by_avatar on users (company_id, avatar_key) where avatar_key is not null;
create index users_to_index on users (company_id, indexed_text) where indexed_text is not null;

create table staff_versions (
  company_id string primary key references companies (id),
  version integer not null
);

create index audit_entries_by_action on audit_entries (company_id, action, at, id);
create index audit_entries_by_actor on audit_entries (company_id, actor_id, at, id);
create index audit_entries_by_subject on audit_entries (company_id, subject_id, at, id);
`;
