/** The demo centre's accounts. They share the password in dev/lib/people.js. */
export const LOGINS = {
  client: {
    email: 'camille@varangue.test',
    full_name: 'Camille Hoarau',
    phone: '+262692123456',
    company_name: 'Atelier Vacoa',
    billing_address: '8 chemin des Letchis\n97490 Sainte-Clotilde',
    siren: '912345675',
  },
  staff: { email: 'nadia@varangue.test', full_name: 'Nadia Payet', is_staff: true },
  newcomer: { email: 'theo@varangue.test', full_name: 'Théo Grondin' },
  longName: {
    email: 'marie-christine.de-la-giroday-sinamale@varangue.test',
    full_name: 'Marie-Christine de la Giroday-Sinamalé Ramassamy',
    phone: '+262693456789',
    company_name: 'Compagnie Réunionnaise des Épices, Vanilles et Parfums de l’Océan Indien',
    billing_address:
      '1250 route nationale 2, lieu-dit Bois-de-Nèfles, bâtiment des Tamariniers\n97441 Sainte-Suzanne',
  },
  yanis: {
    email: 'yanis@varangue.test',
    full_name: 'Yanis Moutoussamy',
    phone: '+262692778899',
    company_name: 'Piton Digital',
    billing_address: '3 rue du Four-à-Chaux\n97410 Saint-Pierre',
  },
  elodie: { email: 'elodie@varangue.test', full_name: 'Élodie Ah-Hot', phone: '+262693112233' },
  samuel: {
    email: 'samuel@varangue.test',
    full_name: 'Samuel Fontaine',
    company_name: 'Alizés Formation',
    billing_address: '40 rue Marius-et-Ary-Leblond\n97460 Saint-Paul',
  },
};
