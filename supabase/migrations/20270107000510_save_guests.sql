-- The part of a commit that changes invites and tells the guests.
-- Its inputs are described in repositories/invite-steps.ts and repositories/guest-news.ts.

create type private.invite_step as (step text, id uuid, "itemId" uuid, "planId" uuid, "toId" uuid, state text);

-- The items of one plan are one invite to the guest, with one notice.
create view private.plan_invites as
select v.*, i.plan_id, format('invite:%s:%s', i.plan_id, v.to_id) as notice_key
from public.invites v join public.items i on i.id = v.item_id;

-- A new item of a plan takes the plan's guests along. If none of a guest's invites is still as it was
-- loaded, they have answered since, and the answer is what counts.
create function private.carry_invites(p_user uuid, p_steps private.invite_step[]) returns void
language plpgsql set search_path = '' as $$
begin
  insert into public.invites (id, item_id, from_id, to_id, state, responded_at)
  select s.id, s."itemId", p_user, s."toId", present.state, present.responded_at
  from unnest(p_steps) s, lateral (
    select v.state, v.responded_at from private.plan_invites v
    where v.plan_id = s."planId" and v.from_id = p_user and v.to_id = s."toId"
    order by v.state = s.state desc, v.responded_at desc nulls last
    limit 1
  ) present
  where s.step = 'carry';
end $$;

-- Returns the ids of the invites that were sent.
create function private.send_invites(p_user uuid, p_steps private.invite_step[]) returns uuid[]
language plpgsql set search_path = '' as $$
declare
  v_sent uuid[];
begin
  if exists (
    select from unnest(p_steps)
    where step = 'send' and "toId" not in (select friend_id from private.friends where user_id = p_user)
  ) then
    raise sqlstate 'PT422' using message = 'Only people in your friends list can be invited.';
  end if;

  with sent as (
    insert into public.invites (id, item_id, from_id, to_id)
    select id, "itemId", p_user, "toId" from unnest(p_steps) where step = 'send'
    on conflict (item_id, to_id) do update set state = 'pending', responded_at = null
    where invites.state in ('declined', 'cancelled')
    returning id
  )
  select array(select id from sent) into v_sent;
  return v_sent;
end $$;

-- An undo reopens the invites that its action cancelled, for guests who are still friends.
-- Where the action had put another item in this one's place, an answer to that item comes back with it.
create function private.reopen_invites(p_user uuid, p_steps private.invite_step[], p_cancelled uuid[])
returns void
language plpgsql set search_path = '' as $$
begin
  update public.invites v
  set state = coalesce(answer.state, 'pending'), responded_at = answer.responded_at
  from unnest(p_steps) s left join lateral (
    select other.state, other.responded_at from private.plan_invites other
    where other.item_id = any (p_cancelled) and other.plan_id = s."planId" and other.to_id = s."toId"
      and other.state in ('accepted', 'declined')
    limit 1
  ) answer on true
  where s.step = 'send' and v.item_id = s."itemId" and v.to_id = s."toId" and v.state = 'cancelled'
    and v.to_id in (select friend_id from private.friends where user_id = p_user);
end $$;

-- Cancels those of the invites that are still open. Returns the keys of the notices that this stopped.
create function private.cancel_invites(p_invites uuid[]) returns text[]
language plpgsql set search_path = '' as $$
declare
  v_key text;
  v_stopped text[] := '{}';
begin
  update public.invites set state = 'cancelled' where id = any (p_invites) and state = 'pending';

  for v_key in
    select distinct v.notice_key from private.plan_invites v
    where v.id = any (p_invites) and not exists (
      select from private.plan_invites other
      where other.plan_id = v.plan_id and other.to_id = v.to_id and other.state = 'pending'
    )
  loop
    if private.cancel_notice(v_key) then
      v_stopped := v_stopped || v_key;
    end if;
  end loop;
  return v_stopped;
end $$;

-- p_due holds the keys of the invite notices that have yet to be sent.
create function private.tell_guests(p_user uuid, p_news jsonb, p_due text[], p_now timestamptz) returns void
language plpgsql set search_path = '' as $$
declare
  v_host text := (select display_name from public.profiles where id = p_user);
  v_line record;
  v_was_waiting boolean;
begin
  for v_line in
    select distinct n.about, n.opens, v.to_id, v.notice_key, concat_ws(' ',
      v_host,
      case when guest.clock24 then n.text24 else n.text12 end,
      case when guest.time_zone is distinct from n."timeZone" then n."zoneNote" end
    ) as text
    from jsonb_to_recordset(p_news) as n (
      about text, "itemIds" uuid[], opens uuid, text12 text, text24 text, "timeZone" text, "zoneNote" text
    )
    join private.plan_invites v on v.from_id = p_user and v.item_id = any (n."itemIds")
      and v.state = case n.about when 'invite' then 'pending' else 'accepted' end
    join public.profiles guest on guest.id = v.to_id
  loop
    if v_line.about = 'change' then
      perform private.notify(
        v_line.to_id, v_line.text,
        jsonb_strip_nulls(jsonb_build_object('about', 'change', 'itemId', v_line.opens)), p_now
      );
      continue;
    end if;

    -- An invite's notice waits until Undo has passed. An edit meanwhile rewords it, so it never names an old time.
    v_was_waiting := private.cancel_notice(v_line.notice_key);
    if v_was_waiting or v_line.notice_key = any (p_due) then
      perform private.notify(
        v_line.to_id, v_line.text, '{"about": "invite"}', p_now, interval '30 seconds', v_line.notice_key
      );
    end if;
  end loop;
end $$;

-- p_undone is the action that this commit reverses, if any. The results go into the commit's own undo record.
create function private.save_guests(
  p_user uuid, p_changes jsonb, p_undone private.undo_records, p_now timestamptz,
  out sent_invites uuid[], out stopped_notices text[]
)
language plpgsql set search_path = '' as $$
declare
  v_steps private.invite_step[] := array(
    select s from jsonb_populate_recordset(null::private.invite_step, p_changes -> 'invites') s
  );
  v_cancelled uuid[] := array(
    select id from jsonb_to_recordset(p_changes -> 'items') as i (id uuid, status text) where status = 'cancelled'
  );
  v_due text[] := p_undone.stopped_notices;
begin
  perform private.carry_invites(p_user, v_steps);
  if p_undone.user_id is null then
    sent_invites := private.send_invites(p_user, v_steps);
    v_due := array(select notice_key from private.plan_invites where id = any (sent_invites));
  else
    perform private.reopen_invites(p_user, v_steps, v_cancelled);
  end if;

  stopped_notices := private.cancel_invites(array(
    select id from public.invites where item_id = any (v_cancelled)
    union
    select id from unnest(v_steps) where step = 'cancel'
  ));
  perform private.tell_guests(p_user, p_changes -> 'news', v_due, p_now);
end $$;
