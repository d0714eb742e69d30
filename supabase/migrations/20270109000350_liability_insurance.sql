alter type public.document_type add value 'liability_insurance' before 'other';
