-- Calls `tick` every minute, once Vault holds `project_url` and `secret_key`.
-- A local Supabase without pg_net gets no jobs: `npm start` runs a ticker in their place.
do $migration$
begin
  if exists (select from pg_available_extensions where name = 'pg_net') then
    create extension if not exists pg_cron;
    create extension if not exists pg_net with schema extensions;

    perform cron.schedule('tick', '* * * * *', $job$
      select net.http_post(
        url := rtrim(project.decrypted_secret, '/') || '/functions/v1/tick',
        headers := jsonb_build_object('Content-Type', 'application/json', 'apikey', secret.decrypted_secret),
        timeout_milliseconds := 90000
      )
      from vault.decrypted_secrets project, vault.decrypted_secrets secret
      where project.name = 'project_url' and secret.name = 'secret_key'
    $job$);
    perform cron.schedule('prune-alerts', '17 3 * * *', 'select private.prune_alerts(now())');
    -- Cron logs each run, and nothing else ever deletes from that log.
    perform cron.schedule('prune-cron-log', '27 3 * * *', $job$
      delete from cron.job_run_details where end_time < now() - interval '7 days'
    $job$);
  end if;
end $migration$;
