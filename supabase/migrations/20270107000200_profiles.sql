-- A profile for each account, and the rpcs that read and change it.

-- The IANA spelling of a zone, or null. The catalogue also lists some files that are not zones.
create function private.known_zone(p_name text) returns text
language sql stable strict set search_path = '' as $$
  select name from pg_catalog.pg_timezone_names
  where lower(name) = lower(p_name) and name !~ '^(posix|right/|localtime|Factory)'
  limit 1
$$;

-- A username as people type it: in any case, with or without the @.
create function private.plain_username(p_typed text) returns text
language sql immutable
return lower(regexp_replace(p_typed, '^\s*@?|\s+$', '', 'g'));

-- An error here would fail the sign-up without a reason, and an e-mail code brings no names at all.
-- So whatever is missing, invalid or taken is generated, and the app asks for it afterwards.
create function private.create_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_given_name text := btrim(new.raw_user_meta_data ->> 'display_name');
  v_name text := case when v_given_name ~ '^[^[:cntrl:]]{2,40}$' then v_given_name end;
  v_zone text := private.known_zone(new.raw_user_meta_data ->> 'time_zone');
begin
  begin
    insert into public.profiles (id, display_name, username, named, time_zone)
    values (new.id, v_name, private.plain_username(new.raw_user_meta_data ->> 'username'), true, v_zone);
  exception when integrity_constraint_violation then
    insert into public.profiles (id, display_name, username, time_zone)
    values (new.id, coalesce(v_name, 'New user'), 'user_' || left(md5(gen_random_uuid()::text), 14), v_zone);
  end;
  return new;
end $$;

create trigger create_profile after insert on auth.users
for each row execute function private.create_profile();

create function public.my_profile() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
begin
  return (
    select jsonb_build_object(
      'id', id, 'displayName', display_name, 'username', username, 'named', named,
      'timeZone', time_zone, 'clock24', clock24, 'units', units, 'personaId', persona_id,
      'weatherLeadMin', weather_lead_min, 'eventLeadMin', event_lead_min,
      'homeCity', home_city, 'homeLat', home_lat, 'homeLon', home_lon
    )
    from public.profiles where id = v_me
  );
end $$;

-- Takes any of my_profile's fields but id and named.
create function public.save_profile(p_changes jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
  v_old jsonb;
  v_new jsonb;
  v_zone text;
  v_problem text;
begin
  perform private.lock_user(v_me);
  v_old := public.my_profile();
  v_new := v_old || p_changes;

  select key into v_problem from jsonb_object_keys(p_changes) key where not (v_old - 'id' - 'named') ? key;
  if found then
    raise sqlstate 'PT400' using message = format('%s is not a setting.', to_json(left(v_problem, 40)));
  end if;

  v_zone := private.known_zone(p_changes ->> 'timeZone');
  if p_changes ? 'timeZone' and v_zone is null then
    raise sqlstate 'PT400' using message = 'That is not a time zone that Brolly knows.';
  end if;

  update public.profiles set
    display_name = btrim(v_new ->> 'displayName'),
    username = private.plain_username(v_new ->> 'username'),
    named = named or p_changes ? 'username',
    time_zone = coalesce(v_zone, time_zone),
    clock24 = (v_new ->> 'clock24')::boolean,
    units = v_new ->> 'units',
    persona_id = v_new ->> 'personaId',
    weather_lead_min = (v_new ->> 'weatherLeadMin')::int,
    event_lead_min = (v_new ->> 'eventLeadMin')::int,
    home_city = v_new ->> 'homeCity',
    home_lat = (v_new ->> 'homeLat')::double precision,
    home_lon = (v_new ->> 'homeLon')::double precision
  where id = v_me;

  if exists (select from unnest(array['eventLeadMin', 'homeLat', 'homeLon']) key where v_new -> key <> v_old -> key) then
    perform private.refresh_alerts_for(v_me);
  end if;
  return public.my_profile();
exception when integrity_constraint_violation or data_exception then
  get stacked diagnostics v_problem = constraint_name;
  if v_problem = 'profiles_username_key' then
    raise sqlstate 'PT409' using message = 'That username is taken. Try another.';
  end if;
  raise sqlstate 'PT400' using message = case v_problem
    when 'profiles_display_name_check' then 'A name has 2 to 40 characters, on one line.'
    when 'profiles_username_check' then 'A username has 3 to 20 letters, digits or underscores.'
    when 'profiles_weather_lead_min_check' then 'A lead time is from 1 minute to 24 hours.'
    when 'profiles_event_lead_min_check' then 'An event alert comes at most 24 hours ahead.'
    else 'That setting is not valid.'
  end;
end $$;

create function public.username_free(p_username text) returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object('free', not exists (
    select from public.profiles
    where username = private.plain_username(p_username) and id is distinct from auth.uid()
  ))
$$;

revoke all on function public.my_profile, public.save_profile, public.username_free from public, anon;
grant execute on function public.my_profile, public.save_profile, public.username_free to authenticated;
-- The sign-up form asks before there is an account.
grant execute on function public.username_free to anon;
