export default /* sql */ `
create table approval_requests (
  company_id string not null,
  id string not null,
  kind string not null,
  user_id string not null,
  approver string not null,
  created_at instant not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index approvals_by_approver on approval_requests (company_id, approver, created_at, id);
create index approvals_by_age on approval_requests (company_id, created_at, id);

create table shift_templates (
  company_id string not null,
  id string not null,
  name string not null,
  start_time string not null,
  end_time string not null,
  break_start string,
  break_end string,
  site_id string not null,
  capacity integer not null check (capacity > 0),
  removed_at instant,
  primary key (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);

create table shift_slots (
  company_id string not null,
  id string not null,
  template_id string not null,
  date string not null,
  name string not null,
  site_id string not null,
  starts_at instant not null,
  ends_at instant not null,
  break_starts_at instant,
  break_ends_at instant,
  capacity integer not null,
  approved_count integer not null default 0 check (approved_count between 0 and capacity),
  removed_at instant,
  primary key (company_id, id),
  foreign key (company_id, template_id) references shift_templates (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create unique index one_slot_a_date on shift_slots (company_id, template_id, date)
  where removed_at is null;
create index slots_by_date on shift_slots (company_id, date, starts_at, id);

create table shift_registrations (
  company_id string not null,
  id string not null,
  slot_id string not null,
  user_id string not null,
  date string not null,
  status string not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  decided_by string,
  reason string,
  self_approved boolean not null default false,
  created_at instant not null,
  primary key (company_id, id),
  foreign key (company_id, slot_id) references shift_slots (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, decided_by) references users (company_id, id)
);
create unique index one_live_registration on shift_registrations (company_id, user_id, slot_id)
  where status in ('pending', 'approved');
create index registrations_by_slot on shift_registrations (company_id, slot_id, status, user_id);
create index registrations_by_user on shift_registrations (company_id, user_id, date, status, slot_id);
create index registrations_by_date on shift_registrations (company_id, date, status, user_id, slot_id);

create table shift_covers (
  company_id string not null,
  id string not null,
  slot_id string not null,
  registration_id string,
  asked_by string not null,
  places_wanted integer not null check (places_wanted >= 0),
  created_at instant not null,
  primary key (company_id, id),
  foreign key (company_id, slot_id) references shift_slots (company_id, id),
  foreign key (company_id, registration_id) references shift_registrations (company_id, id),
  foreign key (company_id, asked_by) references users (company_id, id)
);
create index covers_by_slot on shift_covers (company_id, slot_id, places_wanted);

create table cover_invitations (
  company_id string not null,
  cover_id string not null,
  user_id string not null,
  starts_at instant not null,
  primary key (company_id, cover_id, user_id),
  foreign key (company_id, cover_id) references shift_covers (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
) without rowid;
create index invitations_by_user on cover_invitations (company_id, user_id, starts_at);

create table shift_patterns (
  company_id string not null references companies (id),
  id string not null,
  name string not null,
  starts_on string not null,
  crews integer not null check (crews > 0),
  removed_at instant,
  primary key (company_id, id)
);

create table pattern_versions (
  company_id string not null,
  pattern_id string not null,
  from_date string not null,
  days json not null,
  primary key (company_id, pattern_id, from_date),
  foreign key (company_id, pattern_id) references shift_patterns (company_id, id)
);

create table pattern_assignments (
  company_id string not null,
  user_id string not null,
  from_date string not null,
  to_date string not null check (to_date >= from_date),
  pattern_id string not null,
  crew integer not null,
  primary key (company_id, user_id, from_date),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, pattern_id) references shift_patterns (company_id, id)
) without rowid;

create table department_patterns (
  company_id string not null,
  department_id string not null,
  from_date string not null,
  pattern_id string,
  crew integer,
  primary key (company_id, department_id, from_date),
  foreign key (company_id, department_id) references departments (company_id, id) on delete cascade,
  foreign key (company_id, pattern_id) references shift_patterns (company_id, id)
);

create table pattern_exceptions (
  company_id string not null,
  id string not null,
  user_id string not null,
  date string not null,
  kind string not null check (kind in ('skipped', 'added', 'dropped')),
  shift json not null,
  reason string not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index exceptions_by_user on pattern_exceptions (company_id, user_id, date);
create index exceptions_by_date on pattern_exceptions (company_id, date);

create table leave_requests (
  company_id string not null,
  id string not null,
  user_id string not null,
  type string not null,
  from_date string not null,
  to_date string not null check (to_date >= from_date),
  part string not null check (part in ('whole', 'morning', 'afternoon')),
  reason string,
  status string not null check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  shifts json not null,
  decided_by string,
  decision_note string,
  self_approved boolean not null default false,
  created_at instant not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, decided_by) references users (company_id, id)
);
create index leave_by_user on leave_requests (company_id, user_id, to_date, id);
create index leave_by_end on leave_requests (company_id, to_date, from_date);

create table holidays (
  company_id string not null references companies (id),
  id string not null,
  date string not null,
  name string not null,
  primary key (company_id, id),
  unique (company_id, date)
);
`;
