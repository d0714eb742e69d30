import fc from 'fast-check';

import { layOut } from '../../src/presentation/shared/map/plan';
import { levelOf, priceLevels } from '../../src/presentation/shared/map/priceLevels';

const SEEDED = { seed: 974 };

test('every price has one level, and up to four prices each have their own pattern', () => {
  const spotLists = fc.array(fc.record({ price_cents: fc.nat(12) }), { minLength: 1 });
  fc.assert(
    fc.property(spotLists, (spots) => {
      const levels = priceLevels(spots);
      const prices = new Set(spots.map((spot) => spot.price_cents));
      const patterns = new Set(spots.map((spot) => levelOf(spot, levels).pattern));
      expect(patterns.size).toBe(Math.min(4, prices.size));
      expect(spots.filter((spot) => levelOf(spot, levels).from > spot.price_cents)).toEqual([]);
    }),
    SEEDED,
  );
});

test('no two places of a plan overlap, and all lie on its ground', () => {
  const placeLists = fc.uniqueArray(fc.record({ row: fc.nat(6), col: fc.nat(6) }), {
    minLength: 3,
    selector: ({ row, col }) => `${row}:${col}`,
  });
  const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
  fc.assert(
    fc.property(placeLists, (places) => {
      const { cells, signs, width, height } = layOut(places.slice(2), places.slice(0, 2));
      const boxes = [...cells, ...signs];
      for (const box of boxes) {
        expect(boxes.filter((other) => overlap(box, other))).toEqual([box]);
        expect([box.x + box.width < width, box.y + box.height < height]).toEqual([true, true]);
      }
    }),
    SEEDED,
  );
});
