import Papa from 'papaparse';

/** A centre's list as its manager keeps it: a title, a blank row, and a SIRET that Excel has rounded. */
export const CENTRE_LIST = `Domiciliés au 1er janvier 2027|||||||||
|||||||||
RAISON SOCIALE|Forme|N° SIRET|Gérant |E-mail|Tél.|Formule|Tarif HT|Date d’entrée|Prochaine échéance
L’Îlet Vert|SARL|911 111 110|Anaïs Rivière|Anais@Example.test|0692 10 20 30|Mensuel|35,00 €|31/10/2024|31/01/2027
Cœur Créole|sas|92222222900010|Loïc Técher|loic@example.test|692405060|ANNUEL|1 234,50|03/02/2025|03/02/2027
|||||||||
Payet; Fils & Cie|EURL|933333338|Anaïs Rivière|anais@example.test||mensuelle|39|15/06/26|15/01/27
Sans Courriel|EI|944444447|Jérôme Boyer||0262 21 22 23|Mensuel|39|2026-03-01|2027-02-01
Numéro Abîmé|SAS|9,55556E+13|Maëva Lebon|maeva@example.test||Mensuel|39|01/04/2026|01/02/2027`
  .split('\n')
  .map((line) => line.split('|'));

export const csvOf = (rows, delimiter = ';') =>
  `\uFEFF${Papa.unparse(rows, { delimiter, quotes: (cell) => cell.includes(';') })}`;

export const csvFile = (content) => ({
  name: 'Domiciliés.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});
