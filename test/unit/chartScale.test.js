import fc from 'fast-check';

import { axisFor, piled } from '../../src/presentation/staff/accounting/charts/scale';

test('an axis holds every value between a few whole ticks, zero among them', () => {
  fc.assert(
    fc.property(fc.array(fc.integer().map((cents) => cents / 100)), (values) => {
      const { least, most, ticks } = axisFor(values);
      expect(values.filter((value) => value < least || value > most)).toEqual([]);
      expect(most).toBeGreaterThan(least);
      expect(ticks.includes(0) && ticks.every(Number.isInteger)).toBe(true);
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
    { seed: 974 },
  );
});

test('a month of credit notes hangs below the line, and takes only the room that it needs', () => {
  const pile = piled([6000, -400, 2500]);
  expect(pile).toEqual([
    [0, 6000],
    [0, -400],
    [6000, 8500],
  ]);
  expect(axisFor(pile.flat())).toEqual({ least: -400, most: 10_000, ticks: [0, 5000, 10_000] });
});
