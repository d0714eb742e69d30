-- What a client can add to a booking. Bookings keep their own copy, so changing one changes none.
create table public.extras (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 120),
  price_cents int not null check (price_cents >= 0),
  per_person boolean not null default false,
  -- The rooms that offer it.
  room_ids uuid[] not null default '{}'
);

alter table public.extras enable row level security;
grant select on public.extras to authenticated;
create policy "Staff read" on public.extras for select to authenticated using ((select private.is_staff()));

create function public.staff_extras() returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  return jsonb_build_object(
    'rooms', private.room_names(),
    'items', array(select to_jsonb(e) from public.extras e order by name, id));
end $$;

-- Adds an extra, or with p_extra_id edits one.
create function public.save_extra(
  p_name text, p_price_cents int, p_per_person boolean, p_room_ids uuid[], p_request_id uuid,
  p_extra_id uuid default null, p_was jsonb default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_first jsonb;
  v public.extras;
begin
  perform private.require_staff();
  v_first := private.replay(p_request_id, 'save_extra');
  if v_first is not null then return v_first; end if;
  if (p_price_cents between 0 and 1000000) is not true then perform private.refuse_invalid('price'); end if;
  if p_per_person is null then perform private.refuse_invalid('per_person'); end if;

  if p_extra_id is not null then
    select * into v from public.extras where id = p_extra_id for no key update;
    if not found then perform private.refuse_not_found(); end if;
  elsif (select count(*) from public.extras) >= 50 then
    perform private.refuse('too_many_extras', 'The limit is 50 extras', '{"max": 50}');
  end if;

  v.id := coalesce(p_extra_id, gen_random_uuid());
  v := private.merge_edit(v, jsonb_build_object(
    'name', private.required_text(p_name, 'name', 120), 'price_cents', p_price_cents, 'per_person', p_per_person,
    'room_ids', array(select id from public.rooms where id = any (p_room_ids) order by id)), p_was);
  insert into public.extras values (v.*) on conflict (id) do update set
    name = v.name, price_cents = v.price_cents, per_person = v.per_person, room_ids = v.room_ids;
  return private.remember(p_request_id, to_jsonb(v));
end $$;

create function public.delete_extra(p_extra_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  delete from public.extras where id = p_extra_id;
  return '{}';
end $$;

grant execute on function public.staff_extras, public.save_extra, public.delete_extra to authenticated;
