export default /* sql */ `
create table media (
  company_id string not null references companies (id),
  key string not null,
  uploader_id string not null,
  kind string not null check (kind in ('image', 'pdf', 'file')),
  name string not null,
  content_type string not null,
  size integer not null,
  stored_bytes integer not null,
  width integer,
  height integer,
  page_count integer,
  used_at instant not null,
  primary key (company_id, key),
  foreign key (company_id, uploader_id) references users (company_id, id)
);
`;
