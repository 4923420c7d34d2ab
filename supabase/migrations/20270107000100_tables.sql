-- Every entity, with its limits. Row-level security is on from the start; the access migration grants reads.

-- Holds what the API must never expose.
create schema private;

create table public.personas (
  id text primary key,
  name text not null,
  style_instruction text not null,
  sample_line text not null,
  position int not null unique
);

insert into public.personas (id, name, style_instruction, sample_line, position) values
  ('warm', 'Warm', 'Be friendly and casual, like a helpful friend. A little small talk is welcome.',
   'Lovely, guitar is in for Tuesday at five. I hope it goes well!', 1),
  ('direct', 'Direct', 'Be brief. State the facts and nothing else: no greetings, no small talk.',
   'Added: guitar, Tuesday at five.', 2),
  ('playful', 'Playful', 'Be light and witty, with the odd emoji. Keep the facts plain.',
   'Ta-da! Guitar has landed on Tuesday at five. Rock on 🎸', 3),
  ('formal', 'Formal', 'Be courteous and precise. Use full sentences and no slang.',
   'Certainly. I have scheduled guitar for Tuesday at five.', 4);

create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  display_name text not null check (display_name ~ '^[^[:cntrl:]]{2,40}$'),
  username text not null unique check (username ~ '^[a-z0-9_]{3,20}$'),
  named boolean not null default false,
  time_zone text,
  clock24 boolean not null default false,
  units text not null default 'C' check (units in ('C', 'F')),
  persona_id text not null default 'warm' references public.personas,
  weather_lead_min int not null default 60 check (weather_lead_min between 1 and 1440),
  event_lead_min int default 10 check (event_lead_min between 0 and 1440),
  push_token text unique check (char_length(push_token) between 1 and 1024),
  home_city text check (char_length(home_city) between 1 and 120),
  home_lat double precision check (home_lat between -90 and 90),
  home_lon double precision check (home_lon between -180 and 180),
  created_at timestamptz not null default now(),
  check ((home_lat is null) = (home_lon is null))
);

create table public.items (
  id uuid primary key default gen_random_uuid(),
  -- Shared by items that are one plan to the user: the rules of one message, or a split series.
  plan_id uuid not null default gen_random_uuid(),
  owner_id uuid not null references public.profiles on delete cascade,
  kind text not null check (kind in ('event', 'reminder')),
  category text not null default 'other' check (category in ('lesson', 'appointment', 'event', 'other')),
  title text not null check (char_length(title) between 1 and 120),
  start_at timestamptz not null,
  duration_min int check (duration_min between 1 and 44640),
  time_zone text not null,
  rrule text check (char_length(rrule) between 1 and 500),
  until timestamptz,
  location_text text check (char_length(location_text) between 1 and 200),
  city text check (char_length(city) between 1 and 120),
  lat double precision check (lat between -90 and 90),
  lon double precision check (lon between -180 and 180),
  status text not null default 'active' check (status in ('active', 'cancelled')),
  version int not null default 1 check (version >= 1),
  -- On a reminder that follows another plan: {planId, leadMin, time}.
  anchor jsonb check (anchor ?& array['planId', 'leadMin']),
  updated_at timestamptz not null default now(),
  check (kind = 'event' or duration_min is null),
  check ((lat is null) = (lon is null))
);
create index items_by_owner on public.items (owner_id, status);
create index items_by_plan on public.items (plan_id);

create table public.occurrence_exceptions (
  item_id uuid not null references public.items on delete cascade,
  original_start timestamptz not null,
  action text not null check (action in ('skip', 'moved')),
  new_start timestamptz,
  primary key (item_id, original_start),
  check ((action = 'moved') = (new_start is not null))
);

create table public.conditions (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references public.items on delete cascade,
  type text not null default 'weather' check (type = 'weather'),
  offset_min int not null check (offset_min between 1 and 1440),
  rule text not null check (rule in ('rain', 'snow', 'below_temp', 'above_temp', 'any_summary')),
  -- In °C.
  threshold double precision check (threshold between -90 and 60),
  always_alert boolean not null default true,
  last_run_at timestamptz,
  -- Participants read this, so it never names the owner's home.
  last_result text,
  unique (item_id, rule),
  check ((rule in ('below_temp', 'above_temp')) = (threshold is not null))
);

create table public.friendships (
  id uuid primary key default gen_random_uuid(),
  requester_id uuid not null references public.profiles on delete cascade,
  addressee_id uuid not null references public.profiles on delete cascade,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'rejected')),
  check (requester_id <> addressee_id)
);
create unique index friendships_one_per_pair
  on public.friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
create index friendships_by_requester on public.friendships (requester_id);
create index friendships_by_addressee on public.friendships (addressee_id);

-- An accepted invite is what makes someone a participant.
create table public.invites (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references public.items on delete cascade,
  from_id uuid not null references public.profiles on delete cascade,
  to_id uuid not null references public.profiles on delete cascade,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'declined', 'cancelled')),
  responded_at timestamptz,
  unique (item_id, to_id),
  check (from_id <> to_id)
);
create index invites_by_guest on public.invites (to_id, state);
create index invites_by_host on public.invites (from_id);

create table public.memory_facts (
  id uuid primary key default gen_random_uuid(),
  -- Orders facts that were saved at the same moment.
  seq bigint generated always as identity,
  user_id uuid not null references public.profiles on delete cascade,
  text text not null check (char_length(text) between 1 and 300),
  source text not null check (source in ('chat', 'manual')),
  created_at timestamptz not null default now()
);
create index memory_facts_by_user on public.memory_facts (user_id, created_at);

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references public.profiles on delete cascade,
  role text not null check (role in ('user', 'assistant', 'system')),
  text text not null check (text <> '' and (role <> 'user' or char_length(text) <= 2000)),
  action_json jsonb,
  client_id uuid not null default gen_random_uuid(),
  state text not null default 'sent' check (state in ('queued', 'sent', 'failed')),
  created_at timestamptz not null default now(),
  -- A resent message, its reply and a repeated alert each land once.
  unique (user_id, client_id, role)
);
create index messages_by_user on public.messages (user_id, seq desc);
create index messages_for_rate_limit on public.messages (user_id, created_at) where role = 'user';

-- What the next message may refer to: the open question, and what "it" means.
create table private.conversations (
  user_id uuid primary key references public.profiles on delete cascade,
  question jsonb,
  focus jsonb
);

-- The last action card of each user, with what it takes to reverse it.
create table private.undo_records (
  user_id uuid primary key references public.profiles on delete cascade,
  message_id uuid not null unique references public.messages on delete cascade,
  undo_until timestamptz not null,
  record jsonb not null,
  -- Once one of these is accepted, the action stands.
  sent_invites uuid[] not null,
  -- Keys of the invite notices that the action stopped. Undoing it sends them after all.
  stopped_notices text[] not null
);

alter table public.personas enable row level security;
alter table public.profiles enable row level security;
alter table public.items enable row level security;
alter table public.occurrence_exceptions enable row level security;
alter table public.conditions enable row level security;
alter table public.friendships enable row level security;
alter table public.invites enable row level security;
alter table public.memory_facts enable row level security;
alter table public.messages enable row level security;
alter table private.conversations enable row level security;
alter table private.undo_records enable row level security;
