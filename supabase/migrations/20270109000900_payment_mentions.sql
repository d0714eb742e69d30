-- An e-invoice gives the three payment mentions apart. Each takes the sentences of 1.0.0's single
-- text that speak of it, and what is left stays as the other terms. A mention that the text lacks
-- stays empty, for staff to write.
alter table public.centre
  alter payment_terms drop not null,
  add early_payment_terms text,
  add late_penalty_terms text,
  add recovery_fee_terms text;

update public.centre c set (early_payment_terms, late_penalty_terms, recovery_fee_terms, payment_terms) = (
  select
    string_agg(sentence, ' ' order by place) filter (where is_early),
    string_agg(sentence, ' ' order by place) filter (where is_late),
    string_agg(sentence, ' ' order by place) filter (where is_fee),
    string_agg(sentence, ' ' order by place) filter (where not (is_early or is_late or is_fee))
  -- A sentence starts with a word, unlike "art. L441-10".
  from regexp_split_to_table(c.payment_terms, '\s*\n\s*|(?<=[.!?;])\s+(?=[A-ZÀ-Ý][a-zà-ÿ’'']|[AÀ] )')
    with ordinality s (sentence, place),
    lateral (select
      sentence ~* 'escompte' as is_early,
      sentence ~* 'p.nalit|int.r.t|retard.*taux|taux.*retard' as is_late,
      sentence ~* 'recouvrement|indemnit. forfaitaire' as is_fee) kinds)
where id = 1;
