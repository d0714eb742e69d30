import { rpc } from './core/calls';

const SIREN_LENGTH = 9;

/** A SIRET is accepted too, since it starts with its company's SIREN. */
export const saveBilling = ({ company, address, registration }) =>
  rpc('update_billing', {
    p_company_name: company,
    p_billing_address: address,
    p_siren: registration?.slice(0, SIREN_LENGTH) ?? null,
  });
