-- Asking for, answering and ending friendships.

-- Always in the same order, so that two people who act on each other at once cannot deadlock.
create function private.lock_pair(p_one uuid, p_other uuid) returns void
language sql set search_path = '' as $$
  select private.lock_user(least(p_one, p_other));
  select private.lock_user(greatest(p_one, p_other));
$$;

create function public.list_friends() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
begin
  return json_build_object(
    'friends', private.people_json(array(select friend_id from private.friends where user_id = v_me)),
    'incoming', private.people_json(array(
      select requester_id from public.friendships where addressee_id = v_me and state = 'pending'
    )),
    'outgoing', private.people_json(array(
      select addressee_id from public.friendships where requester_id = v_me and state = 'pending'
    ))
  );
end $$;

create function public.answer_friend_request(p_from uuid, p_accept boolean) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
  v_answer text := case when p_accept then 'accepted' else 'rejected' end;
  v_request public.friendships;
begin
  perform private.lock_pair(v_me, p_from);
  select * into v_request from public.friendships
  where requester_id = p_from and addressee_id = v_me and state in ('pending', v_answer);
  if not found then
    raise sqlstate 'PT404' using message = 'That friend request is no longer open.';
  end if;

  update public.friendships set state = v_answer where id = v_request.id;
  if p_accept and v_request.state = 'pending' then
    perform private.notify(p_from, display_name || ' accepted your friend request.', '{"about": "friend"}', now())
    from public.profiles where id = v_me;
  end if;
end $$;

create function public.request_friend(p_username text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
  v_other uuid := (select id from public.profiles where username = private.plain_username(p_username));
  v_known public.friendships;
  v_outcome text := 'requested';
begin
  if v_other is null then
    raise sqlstate 'PT404' using message = 'Nobody has that username. Check the spelling with your friend.';
  elsif v_other = v_me then
    raise sqlstate 'PT422' using message = 'That is your own username.';
  end if;

  perform private.lock_pair(v_me, v_other);
  select * into v_known from public.friendships
  where (requester_id, addressee_id) in ((v_me, v_other), (v_other, v_me));

  if v_known.state = 'accepted' then
    v_outcome := 'already_friends';
  elsif v_known.state = 'pending' and v_known.requester_id = v_me then
    v_outcome := 'already_requested';
  elsif v_known.state = 'pending' then
    perform public.answer_friend_request(v_other, true);
    v_outcome := 'now_friends';
  elsif v_known.requester_id = v_me then
    -- Whoever was turned down may ask again, but without another push.
    update public.friendships set state = 'pending' where id = v_known.id;
  else
    delete from public.friendships where id = v_known.id;
    insert into public.friendships (requester_id, addressee_id) values (v_me, v_other);
    perform private.notify(
      v_other, format('%s (@%s) sent you a friend request.', display_name, username), '{"about": "friend"}', now()
    )
    from public.profiles where id = v_me;
  end if;

  return json_build_object('outcome', v_outcome, 'person', (select person from private.people where id = v_other));
end $$;

-- Ends a friendship, or takes back one's own request. Plans that were already accepted stay shared.
create function public.remove_friend(p_friend uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
begin
  perform private.lock_pair(v_me, p_friend);
  delete from public.friendships
  where (requester_id, addressee_id) in ((v_me, p_friend), (p_friend, v_me)) and state = 'accepted';
  -- The row stays, or asking and taking back in turn would push to a stranger without end.
  update public.friendships set state = 'rejected' where requester_id = v_me and addressee_id = p_friend;

  perform private.cancel_invites(array(
    select id from public.invites where (from_id, to_id) in ((v_me, p_friend), (p_friend, v_me))
  ));
end $$;

revoke all on function
  public.list_friends, public.request_friend, public.answer_friend_request, public.remove_friend
  from public, anon;
grant execute on function
  public.list_friends, public.request_friend, public.answer_friend_request, public.remove_friend
  to authenticated;
