export default /* sql */ `
create table search_terms (
  company_id string not null,
  shelf string not null,
  term string not null,
  record_id string not null,
  primary key (company_id, shelf, term, record_id)
) without rowid;
`;
