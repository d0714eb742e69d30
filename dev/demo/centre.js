import { sql } from '../lib/database.js';

/** Fills in every setting of an invented centre. */
export const setUpCentre = () =>
  sql(`
    update centre set
      name = 'Centre d’affaires du Barachois', legal_name = 'Barachois Affaires', legal_form = 'SAS',
      capital_cents = 2000000, siret = '90123456700013', rcs_city = 'Saint-Denis',
      vat_number = 'FR15901234567', address = E'12 rue de la Varangue\\n97400 Saint-Denis',
      email = 'accueil@varangue.test', phone = '+262262123456',
      iban = 'FR7630006000011234567890189', bic = 'AGRIFRPP',
      terms_url = 'https://varangue.test/conditions', privacy_url = 'https://varangue.test/confidentialite',
      domiciliation_monthly_cents = 3900, domiciliation_yearly_cents = 39000, approval_number = '974-2026-014'
    where id = 1`);
