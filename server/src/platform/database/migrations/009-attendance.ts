export default /* sql */ `
create table attendance_records (
  company_id string not null,
  id string not null,
  user_id string not null,
  date string not null,
  check_in_at instant not null,
  check_out_at instant check (check_out_at >= check_in_at),
  closes_at instant not null,
  is_open boolean not null,
  needs_review boolean not null,
  site_id string,
  method string not null check (method in ('gps', 'wifi', 'both', 'manual')),
  shifts json not null,
  flags json not null,
  review json,
  check_in json,
  check_out json,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create unique index one_open_record on attendance_records (company_id, user_id) where is_open;
create index attendance_by_user on attendance_records (company_id, user_id, date);
create index attendance_by_date on attendance_records (company_id, date, user_id);
create index attendance_to_review on attendance_records (company_id, date, id) where needs_review;

create table refused_punches (
  company_id string not null,
  id string not null,
  user_id string not null,
  at instant not null,
  direction string not null check (direction in ('in', 'out')),
  reason string not null,
  evidence json not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index refused_punches_by_user on refused_punches (company_id, user_id, at);

create table punch_devices (
  company_id string not null,
  device_id string not null,
  user_id string not null,
  last_used_on string not null,
  primary key (company_id, device_id, user_id),
  foreign key (company_id, user_id) references users (company_id, id)
) without rowid;

create table attendance_requests (
  company_id string not null,
  id string not null,
  user_id string not null,
  date string not null,
  kind string not null check (kind in ('correction', 'manual_entry', 'extra_time')),
  status string not null check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  record_id string,
  check_in_at instant,
  check_out_at instant,
  previous_in_at instant,
  previous_out_at instant,
  minutes integer check (minutes > 0),
  reason string,
  unverified boolean not null default false,
  requested_by string,
  created_at instant not null,
  decided_by string,
  decided_at instant,
  note string,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, record_id) references attendance_records (company_id, id),
  foreign key (company_id, requested_by) references users (company_id, id),
  foreign key (company_id, decided_by) references users (company_id, id)
);
create index attendance_requests_by_user on attendance_requests (company_id, user_id, date);
create index attendance_requests_waiting on attendance_requests (company_id, kind, created_at, id)
  where status = 'pending';
create unique index one_extra_time_waiting on attendance_requests (company_id, user_id, date)
  where status = 'pending' and kind = 'extra_time';

create table timesheet_periods (
  company_id string not null,
  id string not null,
  from_date string not null,
  to_date string not null check (to_date >= from_date),
  is_stored boolean not null,
  locked_by string not null,
  locked_at instant not null,
  reopened_by string,
  reopened_at instant,
  reopen_reason string,
  primary key (company_id, id),
  foreign key (company_id, locked_by) references users (company_id, id),
  foreign key (company_id, reopened_by) references users (company_id, id)
);

create table timesheet_lines (
  company_id string not null,
  period_id string not null,
  user_id string not null,
  department_id string not null,
  department string not null,
  lines json not null,
  primary key (company_id, period_id, user_id),
  foreign key (company_id, period_id) references timesheet_periods (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);

create table timesheet_adjustments (
  company_id string not null,
  user_id string not null,
  booked_on string not null,
  date string not null,
  figures json not null,
  primary key (company_id, user_id, booked_on, date),
  foreign key (company_id, user_id) references users (company_id, id)
);
`;
