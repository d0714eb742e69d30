import { wordFor } from '../../../utils/codes';
import { formatShortPrice, formatSize } from '../popup/wording';

const LINE_WIDTH = 62;

/** A font size, made smaller if `text` would not fit across a stall. Capitals are the widest. */
export const fitted = (text, size, emsPerCharacter = 0.72) => ({
  fontSize: Math.min(size, LINE_WIDTH / emsPerCharacter / text.length),
});

/** Words a spot. Most spots of a map share their terms, so each set is translated only once. */
export const spotWording = (t) => {
  const known = new Map();
  return (spot, look) => {
    const key = [look, spot.width_m, spot.depth_m, spot.price_cents].join();
    if (!known.has(key)) {
      const size = formatSize(spot);
      known.set(key, {
        size,
        price: formatShortPrice(spot.price_cents),
        facts: t('popup.map.facts', {
          state: wordFor('popup.looks', look),
          size,
          price: spot.price_cents,
        }),
      });
    }
    return { ...known.get(key), name: t('popup.spot.named', { label: spot.label }) };
  };
};
