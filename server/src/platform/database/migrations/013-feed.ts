export default /* sql */ `
create table posts (
  company_id string not null references companies (id),
  id string not null,
  serial string not null,
  author_id string not null,
  text string not null,
  honoree_id string,
  recognition_title string,
  reaction_counts json not null,
  created_at instant not null,
  primary key (company_id, id),
  check ((honoree_id is null) = (recognition_title is null)),
  foreign key (company_id, author_id) references users (company_id, id),
  foreign key (company_id, honoree_id) references users (company_id, id)
);
create index posts_by_time on posts (company_id, created_at, serial);

create table post_images (
  company_id string not null,
  post_id string not null,
  position integer not null,
  media_key string not null,
  primary key (company_id, post_id, position),
  foreign key (company_id, post_id) references posts (company_id, id) on delete cascade,
  foreign key (company_id, media_key) references media (company_id, key)
);
create index post_images_by_key on post_images (company_id, media_key);

create table post_reactions (
  company_id string not null,
  post_id string not null,
  user_id string not null,
  reaction string not null,
  primary key (company_id, post_id, user_id),
  foreign key (company_id, post_id) references posts (company_id, id) on delete cascade,
  foreign key (company_id, user_id) references users (company_id, id)
);
`;
