-- What `tick` does to the queue: claim a batch, post it to Chat, and settle its pushes. A tick can die
-- between any two steps. Its lease then runs out, and a later tick carries on from what was stored.

-- Just short of two minutes, so that the second tick after a dead one finds its work free.
create function private.lease_end(p_now timestamptz)
returns timestamptz language sql stable
return p_now + interval '110 seconds';

-- The first push and three retries.
create function private.most_pushes()
returns int language sql immutable
return 4;

-- True for an alert whose occurrence has passed, when its plan has a later one due as well.
create function private.is_superseded(p_alert public.scheduled_notifications, p_plan uuid, p_now timestamptz)
returns boolean language plpgsql stable set search_path = '' as $$
begin
  return exists (
    select from public.items part
    left join private.alert_windows w on w.item_id = part.id
    where part.plan_id = p_plan and p_alert.starts_at <= p_now and (
      w.resume_at < p_now or exists (
        select from public.scheduled_notifications later
        where later.item_id = part.id and later.starts_at > p_alert.starts_at
          and later.user_id = p_alert.user_id and later.slot in ('start', p_alert.slot)
          and later.state <> 'cancelled' and (later.fire_at <= p_now or later.attempts > 0)
          -- An alert that was sent for a time that has since been moved does not count.
          and (later.starts_at < w.opens_at or later.starts_at = any (w.starts))
      )
    )
  );
end $$;

-- Leases the oldest due rows, and with each the other due rows of its occurrence, which go out as one alert.
create function public.claim_alerts(p_lease uuid, p_now timestamptz, p_limit int)
returns json language plpgsql security definer set search_path = '' set jit = off as $$
declare
  v_ids uuid[];
begin
  -- Claims take turns, or two of them could each get half of one occurrence's rows.
  perform pg_advisory_xact_lock(hashtextextended('claim_alerts', 0));

  v_ids := array(
    select id from public.scheduled_notifications
    where state = 'pending' and fire_at <= p_now and (leased_until is null or leased_until <= p_now)
    order by fire_at limit p_limit
    for update skip locked
  );
  if v_ids = '{}' then
    return '[]';
  end if;
  v_ids := v_ids || array(
    select sibling.id
    from public.scheduled_notifications n, lateral (
      select id from public.scheduled_notifications
      where (item_id, starts_at, user_id) = (n.item_id, n.starts_at, n.user_id) and slot <> n.slot
        and state = 'pending' and fire_at <= p_now and (leased_until is null or leased_until <= p_now)
      for update skip locked
    ) sibling
    where n.id = any (v_ids)
  );
  update public.scheduled_notifications set lease = p_lease, leased_until = private.lease_end(p_now)
  where id = any (v_ids);

  return (
    select json_agg(json_build_object(
      'id', n.id,
      'userId', n.user_id,
      'fireAt', private.epoch_ms(n.fire_at),
      'content', n.content,
      'occurrence', case when n.content is null then json_build_object(
        'start', private.epoch_ms(coalesce(n.starts_at, n.fire_at)),
        'originalStart', private.iso(n.original_start),
        'superseded', private.is_superseded(n, i.plan_id, p_now),
        'item', json_build_object(
          'id', i.id, 'ownerId', i.owner_id, 'kind', i.kind, 'title', i.title, 'durationMin', i.duration_min,
          'timeZone', i.time_zone, 'locationText', i.location_text, 'city', i.city, 'lat', i.lat, 'lon', i.lon
        ),
        'reader', (
          select json_build_object('units', units, 'clock24', clock24, 'timeZone', coalesce(time_zone, i.time_zone))
          from public.profiles where id = n.user_id
        ),
        'ownersHome', (
          select json_build_object('homeCity', home_city, 'homeLat', home_lat, 'homeLon', home_lon)
          from public.profiles where id = i.owner_id
        ),
        'earlierResults', array(
          select result from public.scheduled_notifications
          where (item_id, starts_at, user_id) = (n.item_id, n.starts_at, n.user_id) and result is not null
            and slot in (select s.slot from private.alert_slots s where s.item_id = n.item_id)
          order by fire_at
        )
      ) end,
      'check', (
        select json_build_object('rule', rule, 'threshold', threshold, 'alwaysAlert', always_alert)
        from public.conditions where id = n.condition_id
      )
    ) order by n.fire_at, n.slot)
    from public.scheduled_notifications n left join public.items i on i.id = n.item_id
    where n.id = any (v_ids)
  );
end $$;

-- Writes each alert's line to Chat, once, and returns the token for each row that is still to be pushed.
-- A row that was cancelled since the claim, or whose lease has passed to another tick, is left out.
-- So is a row whose carrier is, and a later tick sends it by itself.
create function public.post_alerts(p_lease uuid, p_now timestamptz, p_rows jsonb)
returns json language plpgsql security definer set search_path = '' set jit = off as $$
declare
  v_tokens json;
begin
  with posted as (
    update public.scheduled_notifications n set
      content = r.content,
      result = coalesce(r.result, n.result),
      attempts = least(n.attempts + 1, private.most_pushes()),
      state = case
        when not r.push or p.push_token is null then 'sent'
        when n.attempts >= private.most_pushes() then 'failed'
        else 'pending' end
    from jsonb_to_recordset(p_rows) r (id uuid, carrier uuid, content jsonb, result text, push boolean),
      public.profiles p
    where n.id = r.id and n.lease = p_lease and p.id = n.user_id
      and (r.carrier is null or (select lease from public.scheduled_notifications where id = r.carrier) = p_lease)
    returning n.*, p.push_token, r.result as new_result
  ), lines as (
    insert into public.messages (user_id, role, text, action_json, client_id, created_at)
    select user_id, 'system', content ->> 'line', jsonb_build_object('notice', content -> 'notice'), id, p_now
    from posted where content is not null order by fire_at
    on conflict (user_id, client_id, role) do nothing
  ), checked as (
    -- A condition that is being edited this instant is passed over: waiting could deadlock the batch.
    select c.id, posted.new_result
    from posted
    join public.items i on i.id = posted.item_id and i.owner_id = posted.user_id
    join public.conditions c on c.id = posted.condition_id
    where posted.new_result is not null
    for no key update of c skip locked
  ), results as (
    update public.conditions c set last_run_at = p_now, last_result = checked.new_result
    from checked where c.id = checked.id
  )
  select json_object_agg(id, push_token) into v_tokens from posted where state = 'pending';
  return coalesce(v_tokens, '{}');
end $$;

-- A failed push is tried again after 1, 2 and 4 minutes, less a little so that it catches that minute's tick.
-- One that went through is sent even if its row was cancelled meanwhile, or an undo would send it again.
create function public.settle_alerts(p_lease uuid, p_now timestamptz, p_rows jsonb)
returns void language plpgsql security definer set search_path = '' set jit = off as $$
begin
  update public.scheduled_notifications n set
    lease = null,
    leased_until = null,
    state = case when r.ok then 'sent' when n.attempts >= private.most_pushes() then 'failed' else 'pending' end,
    fire_at = case
      when r.ok or n.attempts >= private.most_pushes() then n.fire_at
      else p_now + 2 ^ (n.attempts - 1) * interval '1 minute' - interval '10 seconds' end
  from jsonb_to_recordset(p_rows) r (id uuid, ok boolean)
  where n.id = r.id and (r.ok or n.lease = p_lease);
end $$;

-- Leases the windows that are running out. One that is never topped up falls due again.
create function public.claim_top_ups(p_now timestamptz, p_limit int)
returns json language plpgsql security definer set search_path = '' set jit = off as $$
declare
  v_items uuid[] := array(
    select item_id from private.alert_windows where top_up_at <= p_now
    order by top_up_at limit p_limit
    for update skip locked
  );
begin
  if v_items = '{}' then
    return '[]';
  end if;
  update private.alert_windows set top_up_at = private.lease_end(p_now) where item_id = any (v_items);
  return (
    select json_agg(json_build_object('item', i.packed, 'resumeAt', private.epoch_ms(w.resume_at)))
    from private.alert_windows w join private.packed_items i on i.id = w.item_id
    where w.item_id = any (v_items)
  );
end $$;

-- An item that was edited since the claim, or is being edited now, gets its window from that commit.
create function public.top_up_alerts(p_windows jsonb, p_now timestamptz)
returns void language plpgsql security definer set search_path = '' set jit = off as $$
declare
  v_items uuid[] := array(
    select i.id
    from jsonb_to_recordset(p_windows) w (item_id uuid, version int)
    join public.items i on (i.id, i.version) = (w.item_id, w.version)
    for share of i skip locked
  );
begin
  update private.alert_windows w
  set opens_at = moved.opens_at, starts = moved.starts, original_starts = moved.original_starts,
    resume_at = moved.resume_at, top_up_at = moved.top_up_at
  from jsonb_populate_recordset(null::private.alert_windows, p_windows) moved
  where w.item_id = moved.item_id and w.item_id = any (v_items);
  perform private.queue_alerts(item, null, p_now, true) from unnest(v_items) item;
end $$;

-- Chat keeps the record. The queue only needs a finished row until its occurrence is well past.
create function private.prune_alerts(p_now timestamptz)
returns void language sql set search_path = '' as $$
  delete from public.scheduled_notifications where state <> 'pending' and fire_at < p_now - interval '30 days';
$$;

revoke all on function
  private.lease_end, private.most_pushes, private.is_superseded, private.prune_alerts,
  public.claim_alerts, public.post_alerts, public.settle_alerts, public.claim_top_ups, public.top_up_alerts
from public, anon, authenticated;
grant execute on function
  public.claim_alerts, public.post_alerts, public.settle_alerts, public.claim_top_ups, public.top_up_alerts
to service_role;
