export default /* sql */ `
create table crash_reports (
  company_id string not null,
  id string not null,
  user_id string not null,
  at instant not null,
  app_version string not null,
  platform string not null,
  message string not null,
  stack string not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);

create table media_upkeep (
  company_id string primary key references companies (id),
  counted_bytes bigint not null default 0,
  checked_up_to string not null default '',
  next_check_at instant not null default 0
);
`;
