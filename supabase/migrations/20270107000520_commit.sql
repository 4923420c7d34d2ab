-- One transaction for all that a chat turn, a direct edit or an undo changes. See repositories/commit.ts.

-- The functions make room before they save. The limit is kept here too, for two devices that save at once.
create function private.save_facts(p_user uuid, p_facts jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  v_added uuid[] := array(select id from jsonb_to_recordset(p_facts -> 'add') as f (id uuid));
begin
  delete from public.memory_facts
  where user_id = p_user and id in (select jsonb_array_elements_text(p_facts -> 'remove')::uuid);
  if v_added = '{}' then
    return;
  end if;

  insert into public.memory_facts (id, text, source, created_at, user_id)
  select f.*, p_user
  from jsonb_to_recordset(p_facts -> 'add') as f (id uuid, text text, source text, "createdAt" timestamptz);

  delete from public.memory_facts where id in (
    select id from public.memory_facts
    where user_id = p_user and source = 'chat' and id <> all (v_added)
    order by created_at, seq
    limit greatest((select count(*) from public.memory_facts where user_id = p_user) - 200, 0)
  );
  if (select count(*) from public.memory_facts where user_id = p_user) > 200 then
    raise sqlstate 'PT422' using message = 'Memory holds up to 200 facts. Delete one to make room.';
  end if;
end $$;

create function private.save_whereabouts(p_user uuid, p_profile jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  update public.profiles set time_zone = p_profile ->> 'timeZone' where id = p_user and time_zone is null;

  if p_profile ->> 'home' is not null then
    update public.profiles set home_city = home.name, home_lat = home.lat, home_lon = home.lon
    from jsonb_to_record(p_profile -> 'home') as home (name text, lat double precision, lon double precision)
    where id = p_user;
  end if;
end $$;

-- A retried message moves to the end of the chat, where its reply will be.
create function private.save_user_message(p_user uuid, p_turn jsonb, p_state text, p_now timestamptz)
returns uuid
language plpgsql set search_path = '' as $$
declare
  v_id uuid;
begin
  insert into public.messages (user_id, role, text, client_id, state, created_at)
  values (p_user, 'user', p_turn ->> 'text', (p_turn ->> 'clientId')::uuid, p_state, p_now)
  on conflict (user_id, client_id, role) do update
  set seq = default, text = excluded.text, state = excluded.state, created_at = excluded.created_at
  returning id into v_id;
  return v_id;
end $$;

create function private.save_reply(p_user uuid, p_turn jsonb, p_now timestamptz) returns uuid
language plpgsql set search_path = '' as $$
declare
  v_turn record;
  v_id uuid;
begin
  select * into v_turn
  from jsonb_to_record(p_turn) as t ("clientId" uuid, reply text, attachments jsonb, question jsonb, focus jsonb);

  insert into private.conversations (user_id, question, focus) values (p_user, v_turn.question, v_turn.focus)
  on conflict (user_id) do update set question = excluded.question, focus = excluded.focus;

  insert into public.messages (user_id, role, text, action_json, client_id, created_at)
  values (p_user, 'assistant', v_turn.reply, v_turn.attachments, v_turn."clientId", p_now)
  returning id into v_id;
  return v_id;
end $$;

-- Checks that a card can still be undone, marks it as undone and hands over its record.
create function private.take_undo_record(p_user uuid, p_message uuid, p_now timestamptz)
returns private.undo_records
language plpgsql set search_path = '' as $$
declare
  v_record private.undo_records;
  v_guest text;
begin
  delete from private.undo_records where user_id = p_user and message_id = p_message returning * into v_record;
  if not found then
    raise sqlstate 'PT422' using message = 'Only the last action can be undone.';
  end if;
  if p_now > v_record.undo_until then
    raise sqlstate 'PT422' using message = 'Undo works for 30 seconds, and they have passed.';
  end if;

  select guest.display_name into v_guest
  from public.invites v join public.profiles guest on guest.id = v.to_id
  where v.id = any (v_record.sent_invites) and v.state = 'accepted';
  if found then
    raise sqlstate 'PT422' using message = format('%s has already accepted, so this can''t be undone.', v_guest);
  end if;

  update public.messages set action_json = jsonb_set(action_json, '{card,undone}', 'true') where id = p_message;
  return v_record;
end $$;

create function public.commit_changes(p_user uuid, p_now timestamptz, p_changes jsonb) returns json
language plpgsql security definer set search_path = '' set jit = off as $$
declare
  v_turn jsonb := p_changes -> 'turn';
  v_said jsonb := coalesce(v_turn, p_changes -> 'failedTurn');
  v_earlier json;
  v_message uuid;
  v_reply uuid;
  v_undone private.undo_records;
  v_sent_invites uuid[];
  v_stopped_notices text[];
begin
  perform private.lock_user(p_user);
  if not exists (select from public.profiles where id = p_user) then
    raise sqlstate 'PT401' using message = 'Please sign in again.';
  end if;

  if v_said is not null then
    v_earlier := private.finished_turn(p_user, (v_said ->> 'clientId')::uuid);
    if v_earlier is not null then
      return v_earlier;
    end if;
    perform private.check_message_rate(p_user, p_now);
    v_message := private.save_user_message(
      p_user, v_said, case when v_turn is null then 'failed' else 'sent' end, p_now
    );
  end if;

  if p_changes ? 'undoes' then
    v_undone := private.take_undo_record(p_user, (p_changes ->> 'undoes')::uuid, p_now);
  end if;
  if p_changes ? 'profile' then
    perform private.save_whereabouts(p_user, p_changes -> 'profile');
  end if;
  if p_changes ? 'facts' then
    perform private.save_facts(p_user, p_changes -> 'facts');
  end if;
  if p_changes -> 'items' <> '[]' then
    perform private.save_items(p_user, p_changes -> 'items', p_now);
    select * into v_sent_invites, v_stopped_notices from private.save_guests(p_user, p_changes, v_undone, p_now);
    perform private.rebuild_alerts(p_changes -> 'windows', p_now);
  end if;
  if p_changes #>> '{profile,home}' is not null then
    perform private.refresh_alerts_for(p_user, null, p_now);
  end if;

  if v_turn is not null then
    v_reply := private.save_reply(p_user, v_turn, p_now);
  end if;
  if p_changes ? 'undoRecord' then
    delete from private.undo_records where user_id = p_user;
    insert into private.undo_records (user_id, message_id, undo_until, record, sent_invites, stopped_notices)
    values (
      p_user, v_reply, p_now + interval '30 seconds', p_changes -> 'undoRecord',
      coalesce(v_sent_invites, '{}'), coalesce(v_stopped_notices, '{}')
    );
  end if;

  return (
    select coalesce(json_agg(private.message_json(m) order by m.seq), '[]')
    from public.messages m where m.id in (v_message, v_reply, v_undone.message_id)
  );
end $$;

revoke all on function public.commit_changes from public, anon, authenticated;
grant execute on function public.commit_changes to service_role;
