-- Small parts that the other functions share.
-- A refusal raises the code PT plus an HTTP status, with a message that is fit to show to the user.
-- PostgREST also puts that message in the HTTP status line, so it must never hold a line break.

-- The caller. A deleted account's token stays valid until it expires, so the profile must still be there.
create function private.me() returns uuid
language plpgsql stable set search_path = '' as $$
declare
  v_me uuid := auth.uid();
begin
  if not exists (select from public.profiles where id = v_me) then
    raise sqlstate 'PT401' using message = 'Please sign in again.';
  end if;
  return v_me;
end $$;

-- Puts all writes to one user's schedule in single file, until the transaction ends.
create function private.lock_user(p_user uuid) returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock(hashtextextended(p_user::text, 0))
$$;

-- The form of JavaScript's toISOString, whatever the session's zone.
create function private.iso(p_at timestamptz) returns text
language sql stable
return to_char(p_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function private.epoch_ms(p_at timestamptz) returns bigint
language sql stable
return (date_part('epoch', p_at) * 1000)::bigint;

-- All that other users may know of someone.
create view private.people as
select id, display_name, json_build_object('id', id, 'displayName', display_name, 'username', username) as person
from public.profiles;

create function private.people_json(p_ids uuid[]) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(json_agg(person order by lower(display_name), id), '[]')
    from private.people where id = any (p_ids)
  );
end $$;

-- Each accepted friendship, once from either side.
create view private.friends as
select requester_id as user_id, addressee_id as friend_id from public.friendships where state = 'accepted'
union all
select addressee_id, requester_id from public.friendships where state = 'accepted';
