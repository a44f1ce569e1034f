export default /* sql */ `
create table comments (
  company_id string not null,
  id string not null,
  parent_type string not null check (parent_type in ('post', 'task')),
  parent_id string not null,
  author_id string not null,
  text string not null,
  mentions json not null,
  created_at instant not null,
  serial string not null,
  primary key (company_id, id),
  foreign key (company_id, author_id) references users (company_id, id)
);
create index comments_by_parent on comments (company_id, parent_type, parent_id, created_at, serial);
`;
