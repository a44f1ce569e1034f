export default /* sql */ `
create table settings (
  name string primary key,
  value string not null
);

create table throttles (
  name string primary key,
  attempts integer not null,
  resets_at instant not null
);

create table companies (
  id string primary key,
  code string not null unique,
  name string not null,
  timezone string not null,
  contract_status string not null check (contract_status in ('active', 'suspended')),
  browser_check_in boolean not null default false,
  access_version integer not null default 0,
  created_at instant not null
);

create table saved_replies (
  company_id string not null references companies (id),
  user_id string not null,
  request string not null,
  idempotency_key string not null,
  reply string,
  created_at instant not null,
  primary key (company_id, user_id, request, idempotency_key)
);
create index saved_replies_by_age on saved_replies (company_id, created_at);

create table audit_entries (
  company_id string not null references companies (id),
  id string not null,
  at instant not null,
  actor_id string,
  action string not null,
  subject_id string not null,
  subject_name string not null,
  before json,
  after json,
  primary key (company_id, id)
);
create index audit_entries_by_time on audit_entries (company_id, at, id);
`;
