export default /* sql */ `
create table documents (
  company_id string not null references companies (id),
  id string not null,
  title string not null,
  folder string not null,
  file_key string not null,
  page_count integer not null,
  file_hash string,
  status string not null check (status in ('draft', 'in_signing', 'completed', 'declined')),
  audience string not null check (audience in ('signers', 'department', 'everyone')),
  department_id string,
  created_by string not null,
  created_at instant not null,
  sent_at instant,
  primary key (company_id, id),
  check ((status = 'draft') = (file_hash is null)),
  check ((audience = 'department') = (department_id is not null)),
  foreign key (company_id, created_by) references users (company_id, id)
);
create index documents_by_age on documents (company_id, created_at, id);
create index documents_by_folder on documents (company_id, folder, created_at, id);
create index documents_by_audience on documents (company_id, audience, department_id);
create index documents_by_file on documents (company_id, file_key);

create table signature_requests (
  company_id string not null,
  id string not null,
  document_id string not null,
  signer_id string not null,
  position integer not null,
  status string not null check (status in ('waiting', 'pending', 'signed', 'declined')),
  asked_at instant,
  answered_at instant,
  signature_image string,
  decline_reason string,
  device_info string,
  primary key (company_id, id),
  unique (company_id, document_id, position),
  unique (company_id, signer_id, document_id),
  check ((status = 'signed') = (signature_image is not null)),
  foreign key (company_id, document_id) references documents (company_id, id),
  foreign key (company_id, signer_id) references users (company_id, id)
);
create unique index one_turn_at_a_time on signature_requests (company_id, document_id)
  where status = 'pending';
create index signatures_by_status on signature_requests (company_id, status, asked_at, id);
`;
