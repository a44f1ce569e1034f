export default /* sql */ `
create table books (
  company_id string not null references companies (id),
  id string not null,
  title string not null,
  department_ids json not null,
  status string not null check (status in ('preparing', 'ready', 'failed')),
  failure string,
  page_count integer not null,
  ready_pages integer not null,
  pdf_key string,
  created_by string not null,
  created_at instant not null,
  worked_at instant not null,
  primary key (company_id, id),
  foreign key (company_id, pdf_key) references media (company_id, key),
  foreign key (company_id, created_by) references users (company_id, id)
);
create index books_by_pdf on books (company_id, pdf_key);

create table book_pages (
  company_id string not null,
  book_id string not null,
  number integer not null,
  media_key string not null,
  primary key (company_id, book_id, number),
  foreign key (company_id, book_id) references books (company_id, id) on delete cascade,
  foreign key (company_id, media_key) references media (company_id, key)
);
create index book_pages_by_key on book_pages (company_id, media_key);

create table reading_progress (
  company_id string not null,
  book_id string not null,
  user_id string not null,
  last_page integer not null,
  updated_at instant not null,
  primary key (company_id, book_id, user_id),
  foreign key (company_id, book_id) references books (company_id, id) on delete cascade,
  foreign key (company_id, user_id) references users (company_id, id)
);
`;
