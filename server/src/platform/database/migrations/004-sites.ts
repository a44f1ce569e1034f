export default /* sql */ `
create table sites (
  company_id string not null references companies (id),
  id string not null,
  name string not null,
  lat float not null,
  lng float not null,
  radius_m integer not null check (radius_m between 50 and 1000),
  wifi_names json not null,
  access_points json not null default '[]',
  address_ranges json not null default '[]',
  require_network boolean not null default false,
  removed_at instant,
  primary key (company_id, id)
);
`;
