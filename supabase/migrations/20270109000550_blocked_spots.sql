alter type public.spot_status add value 'blocked';
