export default /* sql */ `
create table tasks (
  company_id string not null,
  id string not null,
  creator_id string not null,
  assignee_id string not null,
  status string not null check (status in ('todo', 'in_progress', 'review', 'done', 'cancelled')),
  priority string not null check (priority in ('low', 'medium', 'high')),
  progress integer not null check (progress between 0 and 100),
  place bigint not null,
  due_at instant,
  due_date string,
  due_time string,
  alarm_at instant,
  repeat string,
  repeats_from string,
  finished_on string,
  on_time boolean,
  created_at instant not null,
  updated_at instant not null,
  closed_at instant,
  reminded_at instant,
  source json,
  title string not null,
  description string not null,
  checklist json not null,
  primary key (company_id, id),
  foreign key (company_id, creator_id) references users (company_id, id),
  foreign key (company_id, assignee_id) references users (company_id, id),
  check (status <> 'done' or progress = 100)
);
create index tasks_in_order on tasks (company_id, place, id, status) where status <> '';
create index tasks_by_status on tasks (company_id, status, place, id, assignee_id);
create index tasks_by_assignee on tasks (company_id, assignee_id, place, id, status);
create index tasks_by_creator on tasks (company_id, creator_id, place, id, status);
create index tasks_by_due_date on tasks (company_id, due_date, place, id);
create index tasks_finished on tasks (company_id, finished_on, on_time, assignee_id)
  where finished_on is not null;
create index task_alarms on tasks (company_id, alarm_at) where alarm_at is not null;
create index task_series on tasks (company_id, due_date) where repeat is not null;

create table task_changes (
  company_id string not null,
  task_id string not null,
  created_at instant not null,
  serial string not null,
  author_id string,
  changes json not null,
  primary key (company_id, task_id, created_at, serial),
  foreign key (company_id, task_id) references tasks (company_id, id)
) without rowid;

create table task_attachments (
  company_id string not null,
  task_id string not null,
  media_key string not null,
  created_at instant not null,
  primary key (company_id, task_id, media_key),
  foreign key (company_id, task_id) references tasks (company_id, id)
) without rowid;
create index task_attachments_by_key on task_attachments (company_id, media_key);
`;
