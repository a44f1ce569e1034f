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
  site_id string not null,
  check_in json not null,
  check_out json,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create unique index one_open_record on attendance_records (company_id, user_id) where is_open;
create index attendance_by_user on attendance_records (company_id, user_id, date);
create index attendance_by_date on attendance_records (company_id, date, user_id);
`;
