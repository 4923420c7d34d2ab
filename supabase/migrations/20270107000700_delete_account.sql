-- "Delete my data": every row of the user, then the sign-in itself, in one transaction.

-- Other people's drafts and undo records are JSON, which no foreign key reaches.
create function private.forget_mentions_of(p_user uuid) returns void
language plpgsql set search_path = '' as $$
declare
  v_contacts uuid[] := array(
    select unnest(array[requester_id, addressee_id]) from public.friendships
    where p_user in (requester_id, addressee_id)
    union
    select unnest(array[from_id, to_id]) from public.invites where p_user in (from_id, to_id)
  );
begin
  delete from private.undo_records where user_id = any (v_contacts) and strpos(record::text, p_user::text) > 0;
  delete from private.conversations where user_id = any (v_contacts) and strpos(question::text, p_user::text) > 0;
end $$;

-- Auth's log has no index to find a user by, so this gets longer than the API's usual time limit.
create function public.delete_account(p_user uuid, p_now timestamptz) returns void
language plpgsql security definer set search_path = '' set jit = off set statement_timeout = '60s' as $$
declare
  v_email text := (select email from auth.users where id = p_user);
begin
  -- These two of Auth's tables have no foreign key to the user. They go first, so that the slow search
  -- holds no lock that a tick could be waiting for.
  delete from auth.flow_state where user_id = p_user;
  delete from auth.audit_log_entries
  where p_user::text in (payload ->> 'actor_id', payload #>> '{traits,user_id}')
    or v_email in (payload ->> 'actor_username', payload #>> '{traits,user_email}');

  perform private.lock_user(p_user);

  -- The user's events go with them, and a guest should not turn up to one.
  perform private.notify(
    v.to_id, format('“%s” is cancelled, because its host has left Brolly.', min(i.title)),
    '{"about": "change"}', p_now
  )
  from private.items_during(p_now, 'infinity') i join public.invites v on v.item_id = i.id
  where v.from_id = p_user and v.state = 'accepted'
  group by i.plan_id, v.to_id;
  perform private.cancel_invites(array(select id from public.invites where from_id = p_user));
  perform private.forget_mentions_of(p_user);

  -- Every table of Brolly's hangs from the profile.
  delete from public.profiles where id = p_user;
  delete from auth.users where id = p_user;
end $$;

revoke all on function public.delete_account from public, anon, authenticated;
grant execute on function public.delete_account to service_role;
