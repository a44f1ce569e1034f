export default /* sql */ `
create table sites (
  company_id string not null references companies (id),
  id string not null,
  name string not null,
  lat float not null,
  lng float not null,
  radius_m integer not null check (radius_m between 50 and 1000),
  wifi_names json not null,
  removed_at instant,
  primary key (company_id, id)
);
`;
