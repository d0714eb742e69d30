import { field } from '../../support/browser.js';

/** Types each value into the field that its key labels. */
export const fillIn = async (scope, values) => {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
};

export const LEGAL_IDENTITY = {
  'Legal name': 'Barachois Affaires',
  'Legal form': 'SAS',
  SIRET: '732 829 320 00074',
  'Registered address': '12 rue de Paris, 97400 Saint-Denis',
};

export const NEW_ROOM = {
  'Room name': 'Salle Cilaos',
  Capacity: '8',
  'Half-day price': '35,00',
  'Full-day price': '60',
};
