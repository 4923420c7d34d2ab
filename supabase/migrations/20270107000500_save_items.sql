-- The part of a commit that writes items, with their exceptions and conditions.
-- p_items holds each item as TypeScript has it, plus the version that was loaded (null for a new one).

create function private.save_exceptions(p_items jsonb, p_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  delete from public.occurrence_exceptions where item_id = any (p_ids);

  insert into public.occurrence_exceptions (item_id, original_start, action, new_start)
  select i.id, e."originalStart", e.action, e."newStart"
  from jsonb_to_recordset(p_items) as i (id uuid, exceptions jsonb),
    jsonb_to_recordset(i.exceptions) as e ("originalStart" timestamptz, action text, "newStart" timestamptz);
end $$;

-- A check can run between the load and the commit, so a stored condition keeps its last result.
create function private.save_conditions(p_items jsonb, p_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  delete from public.conditions
  where item_id = any (p_ids) and (item_id, id, rule) not in (
    select i.id, c.id, c.rule
    from jsonb_to_recordset(p_items) as i (id uuid, conditions jsonb),
      jsonb_to_recordset(i.conditions) as c (id uuid, rule text)
  );

  insert into public.conditions (id, item_id, rule, offset_min, threshold, always_alert, last_run_at, last_result)
  select c.id, i.id, c.rule, c."offsetMin", c.threshold, c."alwaysAlert", c."lastRunAt", c."lastResult"
  from jsonb_to_recordset(p_items) as i (id uuid, conditions jsonb),
    jsonb_to_recordset(i.conditions) as c (
      id uuid, rule text, "offsetMin" int, threshold double precision, "alwaysAlert" boolean,
      "lastRunAt" timestamptz, "lastResult" text
    )
  on conflict (item_id, rule) do update
  set offset_min = excluded.offset_min, threshold = excluded.threshold, always_alert = excluded.always_alert;
end $$;

create function private.save_items(p_user uuid, p_items jsonb, p_now timestamptz) returns void
language plpgsql set search_path = '' as $$
declare
  v_ids uuid[] := array(select id from jsonb_to_recordset(p_items) as i (id uuid));
begin
  if exists (select from public.items where id = any (v_ids) and owner_id <> p_user) then
    raise sqlstate 'PT404' using message = 'That item is not in your schedule.';
  end if;
  if exists (
    select from jsonb_to_recordset(p_items) as i (id uuid, "loadedVersion" int)
    where i."loadedVersion" is distinct from (select version from public.items where items.id = i.id)
  ) then
    raise sqlstate 'PT409' using message = 'This was just changed somewhere else. Check it and try again.';
  end if;

  insert into public.items (
    id, plan_id, kind, category, title, start_at, duration_min, time_zone, rrule, until,
    location_text, city, lat, lon, status, version, anchor, owner_id, updated_at
  )
  select i.*, p_user, p_now
  from jsonb_to_recordset(p_items) as i (
    id uuid, "planId" uuid, kind text, category text, title text, "startAt" timestamptz, "durationMin" int,
    "timeZone" text, rrule text, until timestamptz,
    "locationText" text, city text, lat double precision, lon double precision, status text, version int,
    anchor jsonb
  )
  on conflict (id) do update set
    plan_id = excluded.plan_id, kind = excluded.kind, category = excluded.category, title = excluded.title,
    start_at = excluded.start_at, duration_min = excluded.duration_min, time_zone = excluded.time_zone,
    rrule = excluded.rrule, until = excluded.until, location_text = excluded.location_text,
    city = excluded.city, lat = excluded.lat, lon = excluded.lon,
    status = excluded.status, version = excluded.version, updated_at = excluded.updated_at;

  perform private.save_exceptions(p_items, v_ids);
  perform private.save_conditions(p_items, v_ids);

  if p_items @> '[{"status": "active"}]'
    and (select count(*) from private.items_during(p_now, 'infinity') where owner_id = p_user) > 5000
  then
    raise sqlstate 'PT422'
      using message = 'Your schedule holds up to 5,000 active items. Delete some to make room.';
  end if;
end $$;
