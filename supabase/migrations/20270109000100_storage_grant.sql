-- Hosted Storage creates its policies as this role, and ours call into `private`.
do $$
begin
  if exists (select from pg_roles where rolname = 'supabase_storage_admin') then
    grant usage on schema private to supabase_storage_admin;
  end if;
end $$;
