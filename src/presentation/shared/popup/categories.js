import i18n, { LANGUAGES } from '../../../i18n';
import { plainLetters } from '../../../utils/search';

export const SUGGESTIONS = {
  crafts: 'hammer-outline',
  food: 'restaurant-outline',
  fashion: 'shirt-outline',
  jewellery: 'diamond-outline',
  beauty: 'flower-outline',
  home: 'home-outline',
  art: 'color-palette-outline',
  plants: 'leaf-outline',
};

// A suggested category is stored in the language of the client who picked it.
const keyOf = (category) =>
  Object.keys(SUGGESTIONS).find((key) =>
    LANGUAGES.some(
      (lng) => plainLetters(i18n.t(`popup.categories.${key}`, { lng })) === plainLetters(category),
    ),
  ) ?? plainLetters(category);

/** How many of an event's other exhibitors are in `category`, however they spelt it. */
export const countCategory = (categories, category) => {
  const key = keyOf(category);
  const same = categories.filter((other) => keyOf(other.category) === key);
  const total = (status) => same.reduce((sum, counts) => sum + counts[status], 0);
  return { accepted: total('accepted'), pending: total('pending') };
};
