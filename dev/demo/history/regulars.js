import { insert } from '../../lib/database.js';

const REGULARS = {
  'Aurélie Bègue': 'Cabinet Filaos',
  'Bruno Sautron': 'Sautron Géomètres',
  'Chloé Vitry': 'Studio Paille-en-Queue',
  'Didier Nativel': 'Nativel Transit',
  'Émeline Lauret': 'Zourite Conseil',
  'Farid Patel': 'Comptoir du Maïdo',
  'Gaëlle Turpin': 'Tec-Tec Formation',
  'Hugo Cadet': 'Cadet Solaire',
  'Inès Morel': 'Morel Traductions',
  'Johan Clain': 'Bichique Web',
  'Karine Damour': 'Damour Immobilier',
  'Ludovic Barret': 'Takamaka Travaux',
  'Mélanie Ethève': 'Flamboyant RH',
  'Olivier Picard': 'Picard Assurances',
  'Priya Sinama': 'Sinama Ayurveda',
  'Quentin Mussard': 'Mussard Drones',
  'Rachel Hoareau': 'Éditions du Volcan',
  'Stéphane Lallemand': 'Cap Méchant Pêche',
  'Tatiana Ferrère': 'Ferrère Paysages',
  'Ulrich Gonthier': 'Gonthier Froid',
  'Valérie Thien': 'Longanis Traiteur',
  'Wilfrid Dalleau': 'Dalleau Sécurité',
  'Yaëlle Smith': 'Endormi Films',
  'Zacharie Folio': 'Folio Expertise',
};

/** Clients without a login, who fill the centre's past year. */
export const createRegulars = (since) =>
  Promise.all(
    Object.entries(REGULARS).map(([name, company], index) =>
      insert('profiles', {
        full_name: name,
        company_name: company,
        billing_address: `${3 * index + 2} rue de Paris\n97400 Saint-Denis`,
        phone: `+2626925${String(index).padStart(2, '0')}974`,
        created_at: since,
      }),
    ),
  );
