import { sql } from '../../dev/lib/database.js';

// What each table's rows hold, by the paths that its trigger declares.
const declaredUses = async () => {
  const triggers = await sql(`
    select tgrelid::regclass::text as relation, relname, tgargs from pg_trigger join pg_class c on c.oid = tgrelid
    where tgfoid = 'private.track_file_uses'::regproc`);
  return triggers.flatMap(({ relation, relname, tgargs }) => {
    const [sharing, ...paths] = String(tgargs).split('\0').filter(Boolean);
    return paths.map(
      (path) => `
        select key #>> '{}', '${relname}', id::text, ${sharing === 'shared'}
        from ${relation} r, jsonb_path_query(to_jsonb(r), '${path}') key where key <> 'null'`,
    );
  });
};

/** Every disagreement between the rows that hold keys, the recorded uses and Storage. */
export const filesAtOdds = async () =>
  sql(`
    with held (key, table_name, row_id, is_shared) as (${(await declaredUses()).join(' union ')})
    select 'use not recorded' as fault, key from (table held except table private.file_uses) u
    union all
    select 'use outlives its row', key from (table private.file_uses except table held) u
    union all
    select 'used but not stored', key from held where key not in (select name from storage.objects)
    union all
    select 'state is ' || coalesce(state, 'unknown'), coalesce(key, name)
    from storage.objects full join private.stored_files f on key = name
    where name is null or (state = 'used') is distinct from name in (select key from held)
      or (state = 'used') <> (remove_at is null)`);
