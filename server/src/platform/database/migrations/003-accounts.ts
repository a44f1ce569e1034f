export default /* sql */ `
create table credentials (
  company_id string not null,
  user_id string not null,
  password_hash string not null,
  temporary_until instant,
  had_own_password boolean not null default false,
  primary key (company_id, user_id),
  foreign key (company_id, user_id) references users (company_id, id)
);

create table sessions (
  company_id string not null,
  id string not null,
  user_id string not null,
  device_id string,
  device_name string,
  in_browser boolean not null,
  generation integer not null,
  created_at instant not null,
  renewed_at instant not null,
  reverify_hash string,
  reverify_until instant,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index sessions_by_user on sessions (company_id, user_id);
create index sessions_by_age on sessions (company_id, renewed_at);
`;
