export default /* sql */ `
create table queued_notices (
  company_id string not null references companies (id),
  id string not null,
  part integer not null,
  kind string not null,
  subject_id string not null,
  actor_id string,
  created_at instant not null,
  user_ids json not null,
  primary key (company_id, id, part),
  foreign key (company_id, actor_id) references users (company_id, id)
);

create index attendance_by_closing on attendance_records (company_id, closes_at)
  where is_open and closes_at > 0;
`;
