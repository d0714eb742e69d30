-- Does nothing until the two Vault secrets exist (docs/going-live.md).
create function private.call_jobs() returns void
language plpgsql set search_path = '' as $$
begin
  perform net.http_post(
    url := address.decrypted_secret,
    headers := jsonb_build_object('Content-Type', 'application/json', 'x-jobs-secret', secret.decrypted_secret),
    timeout_milliseconds := 120000)
  from vault.decrypted_secrets address, vault.decrypted_secrets secret
  where address.name = 'jobs_url' and secret.name = 'jobs_secret';
end $$;

do $$
begin
  if exists (select from pg_available_extensions where name = 'pg_net') then
    create extension if not exists pg_net with schema extensions;
    create extension if not exists pg_cron with schema pg_catalog;
    perform cron.schedule('varangue-jobs', '* * * * *', 'select private.call_jobs()');
    -- pg_cron logs every run and never prunes the log.
    perform cron.schedule('varangue-prune-job-log', '0 0 * * *',
      $job$delete from cron.job_run_details where end_time < now() - interval '7 days'$job$);
  end if;
end $$;
