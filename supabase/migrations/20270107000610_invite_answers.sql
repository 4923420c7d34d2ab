-- A guest's side of an invite. An answer names one item and holds for its whole plan.

-- Moves a guest's invites to an item's plan from one state to another. Returns their items, the latest last,
-- or none when the same answer was given before.
create function private.move_invites(p_guest uuid, p_item uuid, p_from text, p_to text) returns uuid[]
language plpgsql set search_path = '' as $$
declare
  v_invite private.plan_invites;
  v_items uuid[];
begin
  select * into v_invite from private.plan_invites where item_id = p_item and to_id = p_guest;
  -- With the host's lock, an answer falls either before or after an edit.
  perform private.lock_pair(p_guest, v_invite.from_id);

  with moved as (
    update public.invites v set state = p_to, responded_at = clock_timestamp()
    from public.items i
    where i.plan_id = v_invite.plan_id and v.item_id = i.id and v.to_id = p_guest and v.state = p_from
    returning i.id, i.start_at
  )
  select array(select id from moved order by start_at) into v_items;

  if not exists (
    select from private.plan_invites where plan_id = v_invite.plan_id and to_id = p_guest and state = p_to
  ) then
    raise sqlstate 'PT404' using message = 'That invite is no longer open.';
  end if;
  if p_from = 'pending' then
    perform private.cancel_notice(v_invite.notice_key);
  end if;
  perform private.refresh_alerts_for(p_guest, item) from unnest(v_items) item;
  return v_items;
end $$;

create function public.answer_invite(p_item uuid, p_accept boolean) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
  v_answered uuid[];
begin
  v_answered := private.move_invites(
    v_me, p_item, 'pending', case when p_accept then 'accepted' else 'declined' end
  );
  if p_accept then
    perform private.notify(
      i.owner_id, format('%s accepted your invite to “%s”.', guest.display_name, i.title),
      jsonb_build_object('about', 'invite', 'itemId', i.id), now()
    )
    from public.items i, public.profiles guest
    where i.id = v_answered[cardinality(v_answered)] and guest.id = v_me;
  end if;
end $$;

create function public.leave_item(p_item uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.move_invites(private.me(), p_item, 'accepted', 'declined');
end $$;

revoke all on function public.answer_invite, public.leave_item from public, anon;
grant execute on function public.answer_invite, public.leave_item to authenticated;
