-- pg_cron calls this every minute. It does nothing until the two Vault secrets exist (docs/going-live.md).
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
