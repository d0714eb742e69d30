alter type public.refund_cause add value 'overpaid';
alter type public.refund_cause add value 'replaced';
