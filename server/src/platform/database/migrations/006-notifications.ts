export default /* sql */ `
create table notifications (
  company_id string not null references companies (id),
  user_id string not null,
  id string not null,
  kind string not null,
  subject_id string not null,
  actor_id string,
  created_at instant not null,
  read_at instant,
  primary key (company_id, user_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, actor_id) references users (company_id, id)
);
create index notifications_by_user on notifications (company_id, user_id, created_at, id);
create index notifications_unread on notifications (company_id, user_id, read_at) where read_at is null;
create index notifications_by_subject on notifications (company_id, subject_id);
create index notifications_by_age on notifications (company_id, created_at);
`;
