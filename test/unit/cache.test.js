import { serializeCache } from '../../src/lib/core/cache';
import { auth } from '../../src/lib/core/supabase';

afterAll(() => auth.stopAutoRefresh());

const stored = (states) =>
  serializeCache({
    clientState: {
      queries: states.map((state, index) => ({
        queryKey: [index],
        state: { dataUpdatedAt: index, ...state },
      })),
    },
  });

const queriesOf = (text) => JSON.parse(text).clientState.queries;

test('the stored cache stays under 2 MB by dropping what was loaded longest ago', () => {
  const text = stored(Array.from({ length: 100 }, () => ({ data: '語'.repeat(50_000) })));
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(
    queriesOf(text)
      .slice(0, 2)
      .map(({ queryKey }) => queryKey),
  ).toEqual([[99], [98]]);
});

test('a list keeps its first page, even after a refresh that failed', () => {
  const data = { pages: [{ items: [1] }, { items: [2] }], pageParams: [null, [1]] };
  const [{ state }] = queriesOf(stored([{ data, status: 'error', error: { code: 'server' } }]));
  expect(state).toMatchObject({
    status: 'success',
    error: null,
    isInvalidated: true,
    data: { pages: [{ items: [1] }], pageParams: [null] },
  });
});
