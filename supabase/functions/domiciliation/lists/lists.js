import { frenchDay } from '../../_shared/csv.js';
import { formatDate } from '../../_shared/format.js';

const MOVEMENTS = { arrival: 'Entrée', departure: 'Sortie' };
const QUARTERS = { '01': '1er', '04': '2e', '07': '3e', 10: '4e' };

/** What each legal list is called, the time that it covers, and the columns that only it has. */
export const LISTS = {
  movements: {
    title: 'Entrées et sorties',
    period: (day) => `${QUARTERS[day.slice(5, 7)]} trimestre ${day.slice(0, 4)}`,
    opening: 'Entreprises dont la domiciliation a commencé ou pris fin au cours du trimestre',
    columns: { Mouvement: (row) => MOVEMENTS[row.movement], Date: (row) => frenchDay(row.day) },
  },
  present: {
    title: 'Entreprises domiciliées',
    period: (day) => `Au ${formatDate(day)}`,
    opening: 'Entreprises domiciliées dans les locaux du centre à cette date',
    columns: { 'Depuis le': (row) => frenchDay(row.activated_on) },
  },
  uncollected: {
    title: 'Courrier non retiré',
    period: (day) => `Au ${formatDate(day)}`,
    opening: 'Entreprises dont du courrier attend depuis trois mois ou plus',
    columns: {
      'Plis de 3 mois ou plus': (row) => String(row.count),
      'Premier reçu le': (row) => frenchDay(row.day),
    },
  },
};
