const FIRST_NAMES = ['Josiane', 'Teddy', 'Nathalie', 'Wilfrid', 'Sabrina', 'Johny', 'Mylène'];
const LAST_NAMES = ['Boyer', 'Nativel', 'Robert', 'Turpin', 'Lauret', 'Clain', 'Sery', 'Bègue'];
const PLACES = ['de Salazie', 'du Maïdo', 'des Makes', 'de l’Étang', 'du Volcan'];
const WARES = [
  ['Achards', 'Gourmandises'],
  ['Poteries', 'Artisanat'],
  ['Capelines', 'Mode'],
  ['Tisanes', 'Gourmandises'],
  ['Graines', 'Bijoux'],
  ['Fanjans', 'Plantes'],
  ['Broderies', 'Artisanat'],
  ['Baumes', 'Beauté'],
  ['Bougies', 'Décoration'],
  ['Aquarelles', 'Art'],
];

/** Fifty regulars of the centre's markets, who deal with the desk and have no login. */
export const TRADERS = Array.from({ length: WARES.length * PLACES.length }, (_, index) => {
  const [ware, category] = WARES[(index + 3 * Math.floor(index / WARES.length)) % WARES.length];
  return {
    brand: `${ware} ${PLACES[(index + Math.floor(index / WARES.length)) % PLACES.length]}`,
    category,
    details: {
      full_name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      email: index % 25 === 9 ? null : `exposant${index + 1}@varangue.test`,
      phone: `+2626925010${String(index).padStart(2, '0')}`,
    },
  };
});
