-- Reading what a chat turn needs, and starting a new chat.

create function private.message_json(m public.messages) returns json
language sql stable
return json_build_object(
  'id', m.id, 'seq', m.seq, 'clientId', m.client_id, 'role', m.role, 'text', m.text,
  'actionJson', m.action_json, 'state', m.state, 'createdAt', private.iso(m.created_at)
);

-- A message and its reply, or null while it has none.
create function private.finished_turn(p_user uuid, p_client_id uuid) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_agg(private.message_json(m) order by m.seq)
    from public.messages m where m.user_id = p_user and m.client_id = p_client_id
    having bool_or(m.role = 'assistant')
  );
end $$;

create function private.check_message_rate(p_user uuid, p_now timestamptz) returns void
language plpgsql stable set search_path = '' as $$
begin
  if (
    select count(*) from public.messages
    where user_id = p_user and role = 'user'
      and created_at > p_now - interval '1 minute' and created_at < p_now + interval '1 minute'
  ) >= 120 then
    raise sqlstate 'PT429' using message = 'Brolly takes up to 120 messages a minute. Wait a moment and try again.';
  end if;
end $$;

create function public.my_facts() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
begin
  return (
    select coalesce(json_agg(
      json_build_object('id', id, 'text', text, 'source', source, 'createdAt', private.iso(created_at))
      order by created_at desc, seq desc
    ), '[]')
    from public.memory_facts where user_id = v_me
  );
end $$;

create function private.last_action_json(p_user uuid) returns json
language plpgsql stable set search_path = '' set jit = off as $$
begin
  return (
    select json_build_object(
      'messageId', u.message_id, 'undoUntil', private.iso(u.undo_until), 'record', u.record,
      'items', (
        select coalesce(json_agg(packed), '[]') from private.packed_items
        where owner_id = p_user and id = any (array(
          select (change #>> '{after,id}')::uuid from jsonb_array_elements(u.record -> 'items') change
        ))
      )
    )
    from private.undo_records u where u.user_id = p_user
  );
end $$;

create function public.load_last_action() returns json
language sql stable security definer set search_path = '' as $$
  select json_build_object('user', public.my_profile(), 'action', private.last_action_json(private.me()))
$$;

create function public.load_turn(p_client_id uuid, p_now timestamptz, p_with_last_action boolean) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  v_profile jsonb := public.my_profile();
  v_me uuid := v_profile ->> 'id';
  v_earlier json := private.finished_turn(v_me, p_client_id);
  v_conversation private.conversations;
begin
  -- The commit checks this too. Refusing here saves a call to the model.
  if v_earlier is null then
    perform private.check_message_rate(v_me, p_now);
  end if;
  select * into v_conversation from private.conversations where user_id = v_me;

  return json_build_object(
    'profile', v_profile,
    'styleInstruction', (select style_instruction from public.personas where id = v_profile ->> 'personaId'),
    'facts', public.my_facts(),
    'friends', private.people_json(array(select friend_id from private.friends where user_id = v_me)),
    'recent', (
      select coalesce(json_agg(json_build_object(
        'role', role, 'text', text, 'createdAt', private.iso(created_at),
        'notice', case when role = 'system' then action_json -> 'notice' end
      ) order by seq), '[]')
      from (select * from public.messages where user_id = v_me and state = 'sent' order by seq desc limit 20) latest
    ),
    'items', private.schedule_json(v_me, p_now - interval '31 days', 'infinity'),
    'question', v_conversation.question,
    'focus', v_conversation.focus,
    'earlier', v_earlier,
    'lastAction', case when p_with_last_action then private.last_action_json(v_me) end
  );
end $$;

-- The assistant reads nothing from above this line. History and memory stay.
create function public.start_new_chat() returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
  v_line public.messages;
begin
  perform private.lock_user(v_me);
  delete from private.conversations where user_id = v_me;

  select * into v_line from public.messages where user_id = v_me order by seq desc limit 1;
  if v_line.action_json #>> '{notice,about}' is distinct from 'new_chat' then
    insert into public.messages (user_id, role, text, action_json)
    values (v_me, 'system', 'New chat', '{"notice": {"about": "new_chat", "quiet": true}}')
    returning * into v_line;
  end if;
  return private.message_json(v_line);
end $$;

revoke all on function public.my_facts, public.load_last_action, public.load_turn, public.start_new_chat
  from public, anon;
grant execute on function public.my_facts, public.load_last_action, public.load_turn, public.start_new_chat
  to authenticated;
