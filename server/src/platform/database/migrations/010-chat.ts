// Sending a message updates its conversation's row and inserts one row with two index entries.
// The other indexes are partial, and a plain message is in none of them.
export default /* sql */ `
create table conversations (
  company_id string not null references companies (id),
  id string not null,
  type string not null check (type in ('direct', 'group')),
  pair string,
  department_id string,
  owner_id string,
  title string,
  announcement string,
  member_count integer not null default 0,
  first_members string not null default '',
  last_seq integer not null default 0,
  last_message_seq integer not null default 0,
  last_message_at instant not null,
  indexed_seq integer not null default 0,
  primary key (company_id, id),
  unique (company_id, pair),
  foreign key (company_id, owner_id) references users (company_id, id)
);

create table conversation_members (
  company_id string not null,
  conversation_id string not null,
  user_id string not null,
  joined_seq integer not null,
  read_seq integer not null,
  pinned boolean not null default false,
  muted boolean not null default false,
  primary key (company_id, conversation_id, user_id),
  foreign key (company_id, conversation_id) references conversations (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index conversation_members_by_user on conversation_members (company_id, user_id);

create table messages (
  company_id string not null,
  conversation_id string not null,
  seq integer not null,
  id string not null,
  sender_id string not null,
  temp_id string not null,
  sent_at instant not null,
  changed_seq integer,
  edited_at instant,
  recalled_at instant,
  reply_to_seq integer,
  is_forwarded boolean not null default false,
  image_key string,
  file_key string,
  notice json,
  mentions json,
  mentioned_ids string,
  reactions json,
  text string,
  primary key (company_id, conversation_id, seq),
  unique (company_id, id),
  unique (company_id, temp_id, sender_id),
  foreign key (company_id, conversation_id) references conversations (company_id, id),
  foreign key (company_id, sender_id) references users (company_id, id)
) without rowid;
create index messages_changed on messages (company_id, conversation_id, changed_seq)
  where changed_seq is not null;
create index messages_mentioning
  on messages (company_id, conversation_id, seq, sender_id, mentioned_ids)
  where mentioned_ids is not null;
create index messages_by_image on messages (company_id, image_key) where image_key is not null;
create index messages_by_file on messages (company_id, file_key) where file_key is not null;
`;
