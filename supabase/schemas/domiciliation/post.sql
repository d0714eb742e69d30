create table public.mail_notices (
  id uuid primary key default gen_random_uuid(),
  file_id uuid not null references public.domiciliation_files on delete cascade,
  received_at timestamptz not null default private.now(),
  kind text not null default 'letter' check (kind in ('letter', 'registered', 'parcel')),
  sender text check (char_length(sender) between 1 and 120),
  note text check (char_length(note) <= 500),
  photo_key text,
  -- When its e-mail may go, until it has been queued.
  announce_at timestamptz,
  -- When the court registry was told that it has waited three months.
  reported_at timestamptz,
  collected_at timestamptz
);
create index on public.mail_notices (file_id, received_at, id);
create index post_by_day on public.mail_notices (received_at, id);
create index mail_notices_waiting on public.mail_notices (file_id) where collected_at is null;
create index post_to_announce on public.mail_notices (announce_at) where announce_at is not null;

alter table public.mail_notices enable row level security;
grant select on public.mail_notices to authenticated;
create policy "Readers of the file read" on public.mail_notices for select to authenticated
using (exists (select from public.domiciliation_files f where f.id = file_id));

-- The law keeps a dossier after its client has gone. The photos of their post go, and nobody is
-- left to tell.
create function private.forget_post_photos() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.mail_notices set photo_key = null, announce_at = null
  where file_id = new.id and num_nonnulls(photo_key, announce_at) > 0;
  return null;
end $$;

create trigger forget_post_photos after update of user_id on public.domiciliation_files
for each row when (new.user_id is null) execute function private.forget_post_photos();

create function private.waiting_post(p_file_id uuid) returns uuid[]
language plpgsql stable set search_path = '' as $$
begin
  return array(select id from public.mail_notices where file_id = p_file_id and collected_at is null order by id);
end $$;

-- An item with the company that it is for.
create function private.post_json(m public.mail_notices) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select to_jsonb(m) || jsonb_build_object('legal_name', legal_name, 'user_id', user_id)
    from public.domiciliation_files where id = m.file_id);
end $$;

create function public.domiciliation_mail(p_file_id uuid, p_after jsonb default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_file public.domiciliation_files := private.readable_domiciliation(p_file_id);
  v_at timestamptz := coalesce(p_after ->> 0, 'infinity');
  v_id uuid := p_after ->> 1;
begin
  return private.dossier_heading(v_file) || jsonb_build_object(
    'user_id', v_file.user_id, 'waiting_ids', private.waiting_post(p_file_id), 'can_hand_over', private.is_staff()
  ) || (
    select private.page(jsonb_agg(m), jsonb_agg(jsonb_build_array(m.received_at, m.id)))
    from (
      select * from public.mail_notices where file_id = p_file_id and (received_at, id) < (v_at, v_id)
      order by received_at desc, id desc limit private.page_limit()) m);
end $$;

-- With p_collected false, it undoes a slip of the finger.
create function public.mark_mail_collected(p_notice_id uuid, p_collected boolean default true)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_file_id uuid;
begin
  perform private.require_staff();
  update public.mail_notices
  set collected_at = case when p_collected then coalesce(collected_at, private.now()) end
  where id = p_notice_id returning file_id into v_file_id;
  return public.domiciliation_file(v_file_id);
end $$;

-- p_notice_ids are the items that staff had in front of them: one logged meanwhile goes on waiting.
create function public.hand_over_post(p_file_id uuid, p_notice_ids uuid[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.lock_domiciliation(p_file_id);
  update public.mail_notices set collected_at = private.now()
  where file_id = p_file_id and id = any (p_notice_ids) and collected_at is null;
  return public.domiciliation_file(p_file_id);
end $$;

grant execute on function public.domiciliation_mail, public.mark_mail_collected, public.hand_over_post
to authenticated;
