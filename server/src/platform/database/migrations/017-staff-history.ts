export default /* sql */ `
create table earlier_terms (
  company_id string not null,
  user_id string not null,
  changed_on string not null,
  attendance_exempt boolean not null,
  department_id string not null,
  department string not null,
  primary key (company_id, user_id, changed_on),
  foreign key (company_id, user_id) references users (company_id, id)
) without rowid;
create index earlier_terms_by_date on earlier_terms (company_id, changed_on);

create table earlier_employments (
  company_id string not null,
  user_id string not null,
  last_day string not null,
  start_date string,
  primary key (company_id, user_id, last_day),
  foreign key (company_id, user_id) references users (company_id, id)
) without rowid;

create table mock_alerts (
  company_id string not null,
  id string not null,
  user_id string not null,
  date string not null,
  at instant not null,
  review json,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index mock_alerts_by_user on mock_alerts (company_id, user_id, date);
create index mock_alerts_waiting on mock_alerts (company_id, date, id) where review is null;
`;
